import { Injectable } from '@nestjs/common';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type CollectionRows,
  type CollectionUpdate,
  type Page,
  type PullReply,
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

/** Works each collection out afresh, so that whatever a member may no longer see leaves their mirror by itself. */
@Injectable()
export class PullService {
  private readonly loaders = new Map<
    CollectionName,
    Loader<Account, unknown>
  >();

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  /** The collection is empty until the account has a profile. */
  provide<Name extends CollectionName>(
    name: Name,
    load: Loader<Member, CollectionRows[Name]>,
  ): void {
    this.provideFromSignIn(name, async (queries, account, view) =>
      hasProfile(account) ? load(queries, account, view) : [],
    );
  }

  provideFromSignIn<Name extends CollectionName>(
    name: Name,
    load: Loader<Account, CollectionRows[Name]>,
  ): void {
    this.loaders.set(name, load);
  }

  async compare(
    account: Account,
    { collections, view = {}, probe }: PullRequest,
  ): Promise<PullReply> {
    const stale: CollectionName[] = [];
    const updates: Record<string, CollectionUpdate<unknown>> = {};
    // One snapshot, so that a balance never arrives without the check-in that raised it.
    await this.db.snapshot(async (queries) => {
      for (const name of COLLECTION_NAMES) {
        const held = collections[name];
        const loaded =
          held && (await this.loaders.get(name)?.(queries, account, view));
        if (!loaded) continue;
        const { items, nextCursor } = Array.isArray(loaded)
          ? { items: loaded, nextCursor: null }
          : loaded;
        const rows = items.map((row) => ({
          rev: fingerprint(JSON.stringify(row)),
          row,
        }));
        const version = fingerprint(
          `${rows.map(({ rev }) => rev).join('')}${nextCursor}`,
        );
        if (version === held.version) continue;
        stale.push(name);
        if (probe) continue;
        const heldRevs = new Set(held.revs);
        updates[name] = {
          version,
          nextCursor,
          rows: rows.map((row) => (heldRevs.has(row.rev) ? row.rev : row)),
        };
      }
    });
    return { serverTime: this.clock.iso(), stale, updates };
  }
}
