import { Injectable } from '@nestjs/common';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type CollectionRows,
  type HeldCollection,
  type Page,
  type PullRequest,
  type PullView,
} from '@yvo/contract';
import { hash } from 'node:crypto';
import { hasProfile, type Account, type Member } from '../../common/access';
import { Clock } from '../../common/clock';
import { Database, type Queries } from '../../database/database';

/** Reads through `queries` only, and gives rows in a stable order. */
type Loader<Caller, Row> = (
  queries: Queries,
  caller: Caller,
  view: PullView,
) => Promise<Row[] | Page<Row>>;

// 60 bits: among the few hundred rows of one device, a collision is out of reach.
const fingerprint = (text: string) =>
  hash('sha1', text, 'base64url').slice(0, 10);

const asPage = <Row>(loaded: Row[] | Page<Row>): Page<Row> =>
  Array.isArray(loaded) ? { items: loaded, nextCursor: null } : loaded;

const needingProfile =
  <Row>(load: Loader<Member, Row>): Loader<Account, Row> =>
  async (queries, account, view) =>
    hasProfile(account) ? load(queries, account, view) : [];

/** A `CollectionUpdate`, as JSON. */
function updateJson(
  { items, nextCursor }: Page<string>,
  version: string,
  held: HeldCollection,
): string {
  const heldRevs = new Set(held.revs);
  const rows = items.map((row) => {
    const rev = fingerprint(row);
    return heldRevs.has(rev) ? `"${rev}"` : `{"rev":"${rev}","row":${row}}`;
  });
  return `{"version":"${version}","nextCursor":${JSON.stringify(nextCursor)},"rows":[${rows.join()}]}`;
}

/** Works each collection out afresh, so that whatever a member may no longer see leaves their mirror by itself. */
@Injectable()
export class PullService {
  /** Each gives its rows as JSON text, which is fingerprinted and sent without being read. */
  private readonly loaders = new Map<CollectionName, Loader<Account, string>>();

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  /** The collection is empty until the account has a profile. */
  provide<Name extends CollectionName>(
    name: Name,
    load: Loader<Member, CollectionRows[Name]>,
  ): void {
    this.provideFromSignIn(name, needingProfile(load));
  }

  /** The same, for rows that leave the database as JSON. */
  provideJson(name: CollectionName, load: Loader<Member, string>): void {
    this.loaders.set(name, needingProfile(load));
  }

  provideFromSignIn<Name extends CollectionName>(
    name: Name,
    load: Loader<Account, CollectionRows[Name]>,
  ): void {
    this.loaders.set(name, async (...request) => {
      const { items, nextCursor } = asPage(await load(...request));
      return { items: items.map((row) => JSON.stringify(row)), nextCursor };
    });
  }

  /** A `PullReply`, as JSON. */
  async compare(
    account: Account,
    { collections, view = {}, probe }: PullRequest,
  ): Promise<string> {
    const stale: CollectionName[] = [];
    const updates: string[] = [];
    // One snapshot, so that a balance never arrives without the check-in that raised it.
    await this.db.snapshot(async (queries) => {
      for (const name of COLLECTION_NAMES) {
        const held = collections[name];
        const load = this.loaders.get(name);
        if (!held || !load) continue;
        const page = asPage(await load(queries, account, view));
        const version = fingerprint([...page.items, page.nextCursor].join());
        if (version === held.version) continue;
        stale.push(name);
        if (!probe)
          updates.push(`"${name}":${updateJson(page, version, held)}`);
      }
    });
    return `{"serverTime":"${this.clock.iso()}","stale":${JSON.stringify(stale)},"updates":{${updates.join()}}}`;
  }
}
