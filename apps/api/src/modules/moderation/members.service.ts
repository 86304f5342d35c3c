import { Injectable } from '@nestjs/common';
import {
  links,
  type BirthYearCorrection,
  type ModeratedMember,
  type Page,
} from '@yvo/contract';
import { birthYearField } from '@yvo/rules';
import { and, eq, gt, isNotNull, isNull, sql } from 'drizzle-orm';
import { conflict, notFound } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { readOrRefuse } from '../../common/dto';
import { toPage, type PageDto } from '../../common/paging';
import { Database, type Queries, type Tx } from '../../database/database';
import { lockMember } from '../../database/lock-member';
import { users } from '../../database/schema/accounts';
import { reports } from '../../database/schema/moderation';
import { SocialChanges } from '../activity/social-changes';
import { SessionsService } from '../auth/sessions.service';
import { DecisionLog } from '../decisions/decision-log';
import { Notifier } from '../notifications/notifier';
import { LiveUpdates } from '../realtime/live-updates';
import { ReportsService } from './reports.service';

const memberColumns = {
  id: users.id,
  handle: sql<string>`${users.handle}`,
  displayName: sql<string>`${users.displayName}`,
  role: users.role,
  suspended: sql<boolean>`${users.suspendedAt} is not null`,
};

const hasLivingProfile = and(isNotNull(users.handle), isNull(users.deletedAt));

@Injectable()
export class MembersService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly sessions: SessionsService,
    private readonly social: SocialChanges,
    private readonly reports: ReportsService,
    private readonly notifier: Notifier,
    private readonly live: LiveUpdates,
    private readonly log: DecisionLog,
  ) {}

  /** One whole handle, or else the suspended accounts. Not even a moderator can browse children. */
  async list({
    handle,
    cursor = '',
    limit,
  }: PageDto & { handle?: string }): Promise<Page<ModeratedMember>> {
    const rows = await this.db.orm
      .select(memberColumns)
      .from(users)
      .where(
        and(
          hasLivingProfile,
          handle
            ? eq(users.handle, handle)
            : and(isNotNull(users.suspendedAt), gt(users.handle, cursor)),
        ),
      )
      .orderBy(users.handle)
      .limit(limit + 1);
    return toPage(rows, limit, (last) => [last.handle]);
  }

  async read(id: string, queries: Queries = this.db): Promise<ModeratedMember> {
    const [member] = await queries.orm
      .select(memberColumns)
      .from(users)
      .where(and(eq(users.id, id), hasLivingProfile));
    if (!member) throw notFound('member');
    return member;
  }

  suspend(
    actorId: string,
    id: string,
    reason: string,
  ): Promise<ModeratedMember> {
    return this.change(id, async (tx, { suspended }) => {
      if (id === actorId)
        throw conflict('own_account', "You can't suspend yourself.");
      if (suspended)
        throw conflict('suspended', 'This account is already suspended.');
      await this.update(tx, id, { suspendedAt: this.clock.iso() });
      await this.sessions.endAll(tx, id);
      await this.social.hide(tx, id);
      await this.reports.closeWhere(tx, eq(reports.reportedUserId, id));
      await this.log.record(tx, {
        action: 'member_suspended',
        actorId,
        memberId: id,
        note: reason,
      });
    });
  }

  restore(actorId: string, id: string): Promise<ModeratedMember> {
    return this.change(id, async (tx, { suspended }) => {
      if (!suspended)
        throw conflict('not_suspended', 'This account is not suspended.');
      await this.update(tx, id, { suspendedAt: null });
      await this.social.refresh(tx, id);
      await this.log.record(tx, {
        action: 'member_restored',
        actorId,
        memberId: id,
      });
    });
  }

  correctBirthYear(
    actorId: string,
    id: string,
    { birthYear, reason }: BirthYearCorrection,
  ): Promise<ModeratedMember> {
    return this.change(id, async (tx) => {
      readOrRefuse(
        'birthYear',
        birthYearField(this.clock.now().getUTCFullYear()),
        birthYear,
      );
      await this.update(tx, id, { birthYear });
      await this.social.refresh(tx, id);
      await this.notifier.send(tx, id, {
        type: 'notice',
        title: 'Your birth year was corrected',
        body: 'A moderator changed it. You can see it in Settings.',
        target: links.settings,
      });
      await this.log.record(tx, {
        action: 'birth_year_corrected',
        actorId,
        memberId: id,
        note: reason,
      });
      tx.afterCommit(() => this.live.changed(id, 'me'));
    });
  }

  private change(
    id: string,
    work: (tx: Tx, member: ModeratedMember) => Promise<void>,
  ): Promise<ModeratedMember> {
    return this.db.transaction(async (tx) => {
      await lockMember(tx, id);
      await work(tx, await this.read(id, tx));
      return this.read(id, tx);
    });
  }

  private async update(
    tx: Tx,
    id: string,
    values: Partial<typeof users.$inferInsert>,
  ): Promise<void> {
    await tx.orm.update(users).set(values).where(eq(users.id, id));
  }
}
