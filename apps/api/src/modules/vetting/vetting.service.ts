import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { Approval, Owned, Rejection, VettedKind } from '@yvo/contract';
import { MINUTE_MS, titleOf } from '@yvo/rules';
import { and, eq, lte } from 'drizzle-orm';
import { conflict, notFound } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { Database, type Tx } from '../../database/database';
import { submissions } from '../../database/schema/moderation';
import { DecisionLog } from '../decisions/decision-log';
import { Jobs } from '../jobs/jobs';
import { Notifier } from '../notifications/notifier';
import { notifyStaff } from './notify-staff';
import { findWaiting, requireVerified, withdraw } from './submissions.service';
import type { Subject, Vettable } from './vettable';

type Outcome =
  | { action: 'approved'; actorId: string; reason?: undefined }
  | { action: 'rejected' | 'lapsed'; actorId: string | null; reason: string };

const HEADLINES = {
  approved: 'Approved',
  rejected: 'Not approved',
  lapsed: 'Not approved in time',
};

/** The moderator's half of vetting, the same for every kind of record. */
@Injectable()
export class VettingService implements OnModuleInit {
  private readonly kinds = new Map<VettedKind, Vettable<VettedKind>>();

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly jobs: Jobs,
    private readonly notifier: Notifier,
    private readonly log: DecisionLog,
  ) {}

  onModuleInit(): void {
    this.jobs.every('lapse-submissions', MINUTE_MS, () => this.lapseOverdue());
  }

  register(records: Vettable<VettedKind>): void {
    this.kinds.set(records.kind, records);
  }

  approve(
    actorId: string,
    kind: VettedKind,
    id: string,
    { version }: Approval = {},
  ): Promise<Owned<VettedKind>> {
    const records = this.recordsOf(kind);
    return this.db.transaction(async (tx) => {
      const { subject, content } = await this.lockAsRead(tx, kind, id, version);
      await requireVerified(tx, subject.partnerId);
      await withdraw(tx, id);
      await records.store(tx, id, content);
      await records.publish(tx, subject, content);
      await this.conclude(tx, kind, subject, { action: 'approved', actorId });
      return records.read(tx, id);
    });
  }

  reject(
    actorId: string,
    kind: VettedKind,
    id: string,
    { version, reason }: Rejection,
  ): Promise<Owned<VettedKind>> {
    return this.db.transaction(async (tx) => {
      const { subject } = await this.lockAsRead(tx, kind, id, version);
      await this.turnDown(tx, kind, subject, {
        action: 'rejected',
        actorId,
        reason,
      });
      return this.recordsOf(kind).read(tx, id);
    });
  }

  private async lapseOverdue(): Promise<void> {
    const overdue = await this.db.orm
      .select({ id: submissions.subjectId, kind: submissions.kind })
      .from(submissions)
      .where(
        and(
          eq(submissions.state, 'waiting'),
          lte(submissions.lapsesAt, this.clock.iso()),
        ),
      );
    for (const { id, kind } of overdue)
      await this.db.transaction(async (tx) => {
        const subject = await this.recordsOf(kind).lock(tx, id);
        const waiting = subject && (await findWaiting(tx, subject));
        if (!subject || !this.isOverdue(waiting)) return;
        await this.turnDown(tx, kind, subject, {
          action: 'lapsed',
          actorId: null,
          reason: subject.live
            ? 'Check-in opened before a moderator read the change, so the earlier version stays.'
            : 'It ended before a moderator read it.',
        });
      });
  }

  /** A decision holds only for the version that the moderator read. */
  private async lockAsRead(
    tx: Tx,
    kind: VettedKind,
    id: string,
    version: number | undefined,
  ) {
    const subject = await this.recordsOf(kind).lock(tx, id);
    if (!subject) throw notFound(kind);
    const waiting = await findWaiting(tx, subject);
    if (!waiting)
      throw conflict('not_waiting', 'This is not waiting for a decision.');
    if (this.isOverdue(waiting))
      throw conflict('lapsed', 'It is too late to decide on this.');
    if (version !== undefined && version !== subject.version)
      throw conflict(
        'stale_version',
        'The partner has edited this. Read it again before you decide.',
      );
    return { subject, content: waiting.content };
  }

  private isOverdue(waiting?: { lapsesAt: string | null }): boolean {
    return !!waiting?.lapsesAt && waiting.lapsesAt <= this.clock.iso();
  }

  private async turnDown(
    tx: Tx,
    kind: VettedKind,
    subject: Subject<VettedKind>,
    outcome: Extract<Outcome, { reason: string }>,
  ): Promise<void> {
    const rejectReason = outcome.reason;
    if (subject.live)
      await tx.orm
        .update(submissions)
        .set({ state: outcome.action, rejectReason })
        .where(eq(submissions.subjectId, subject.id));
    else {
      await withdraw(tx, subject.id);
      await this.recordsOf(kind).mark(tx, subject.id, {
        status: 'rejected',
        rejectReason,
      });
    }
    await this.conclude(tx, kind, subject, outcome);
  }

  private async conclude(
    tx: Tx,
    kind: VettedKind,
    { id, partnerId, live, content }: Subject<VettedKind>,
    { action, actorId, reason }: Outcome,
  ): Promise<void> {
    const title = titleOf(content);
    await this.log.record(tx, {
      action,
      actorId,
      subjectId: id,
      title,
      note: reason,
    });
    await notifyStaff(tx, this.notifier, partnerId, {
      title: `${HEADLINES[action]}: ${live ? 'your change to ' : ''}${title}`,
      body: reason ?? 'A moderator has read it and said yes.',
      target: this.recordsOf(kind).link(id),
    });
  }

  private recordsOf(kind: VettedKind): Vettable<VettedKind> {
    const records = this.kinds.get(kind);
    if (!records) throw new Error(`Nothing is registered to vet a ${kind}`);
    return records;
  }
}
