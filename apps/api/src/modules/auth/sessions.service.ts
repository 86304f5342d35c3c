import { Injectable } from '@nestjs/common';
import type { RevokeReply } from '@yvo/contract';
import { eq, sql } from 'drizzle-orm';
import { hash, randomBytes } from 'node:crypto';
import type { Account } from '../../common/access';
import { Clock } from '../../common/clock';
import { batched } from '../../database/batched';
import { Database, type Queries, type Tx } from '../../database/database';
import { sessions, users } from '../../database/schema/accounts';
import { statement } from '../../database/statement';
import { LiveUpdates } from '../realtime/live-updates';

export const hashToken = (token: string) => hash('sha256', token, 'base64url');

const accountsOfSessions = statement<
  { tokenHashes: string[] },
  Account & { tokenHash: string }
>(
  ({ tokenHashes }) => sql`
    select s.token_hash as "tokenHash", u.id, u.role, u.partner_id as "partnerId", u.handle, u.display_name as "displayName",
      u.birth_year as "birthYear", u.home_lat as "homeLat", u.home_lng as "homeLng",
      u.radius_km as "radiusKm", to_json(u.interest_tags) as "interestTags"
    from sessions s join users u on u.id = s.user_id
    where s.token_hash = any(array(select unnest(${tokenHashes}::text[]))) and u.deleted_at is null and u.suspended_at is null`,
);

@Injectable()
export class SessionsService {
  private readonly lookUp = batched(async (tokenHashes: string[]) => {
    const rows = await this.db.all(accountsOfSessions, { tokenHashes });
    return new Map(
      rows.map(({ tokenHash, ...account }) => [tokenHash, account]),
    );
  });

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly live: LiveUpdates,
  ) {}

  async open(queries: Queries, userId: string): Promise<string> {
    const token = randomBytes(32).toString('base64url');
    await queries.orm.insert(sessions).values({
      tokenHash: hashToken(token),
      userId,
      createdAt: this.clock.iso(),
    });
    return token;
  }

  /** Read on every request, so that a sign-out or a suspension holds at once in every process. */
  accountOf(tokenHash: string): Promise<Account | undefined> {
    return this.lookUp(tokenHash);
  }

  end(tokenHash: string): Promise<void> {
    return this.db.transaction(async (tx) => {
      await tx.orm.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
      tx.afterCommit(() => this.live.closeSession(tokenHash));
    });
  }

  /** Safe to repeat. An unknown hash gets the same reply as a session that has just ended. */
  async revoke(digest: Buffer): Promise<RevokeReply> {
    const tokenHash = digest.toString('base64url');
    const [owner] = await this.db.orm
      .select({ deletedAt: users.deletedAt })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(eq(sessions.tokenHash, tokenHash));
    if (owner && !owner.deletedAt) await this.end(tokenHash);
    return { accountDeleted: Boolean(owner?.deletedAt) };
  }

  /** A deleted account's sessions let nobody in. Their rows stay, so that `revoke` can tell each of its devices. */
  closeDeleted(tx: Tx, userId: string): void {
    tx.afterCommit(() => this.live.closeAccount(userId));
  }

  async endAll(tx: Tx, userId: string): Promise<void> {
    await tx.orm.delete(sessions).where(eq(sessions.userId, userId));
    tx.afterCommit(() => this.live.closeAccount(userId));
  }
}
