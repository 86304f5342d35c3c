import { Injectable } from '@nestjs/common';
import type { VettedContent, VettedKind } from '@yvo/contract';
import { and, eq, sql } from 'drizzle-orm';
import { isDeepStrictEqual } from 'node:util';
import { conflict } from '../../common/api-error';
import { Clock } from '../../common/clock';
import type { Tx } from '../../database/database';
import { partners } from '../../database/schema/accounts';
import { submissions } from '../../database/schema/moderation';
import type { Subject, Vettable } from './vettable';

export async function requireVerified(tx: Tx, partnerId: string) {
  const verified = and(eq(partners.id, partnerId), eq(partners.verified, true));
  if (!(await tx.orm.$count(partners, verified)))
    throw conflict(
      'partner_not_verified',
      'A moderator has to verify the organisation first.',
    );
}

/** Call it with the subject locked. */
export async function findWaiting<Kind extends VettedKind>(
  tx: Tx,
  { id }: Subject<Kind>,
) {
  const [row] = await tx.orm
    .select({ content: submissions.content, lapsesAt: submissions.lapsesAt })
    .from(submissions)
    .where(
      and(eq(submissions.subjectId, id), eq(submissions.state, 'waiting')),
    );
  return row && { ...row, content: row.content as VettedContent[Kind] };
}

export async function withdraw(tx: Tx, id: string): Promise<void> {
  await tx.orm.delete(submissions).where(eq(submissions.subjectId, id));
}

/** The partner's half of vetting. `VettingService` is the moderator's. */
@Injectable()
export class SubmissionsService {
  constructor(private readonly clock: Clock) {}

  /**
   * Saves an edit, made on top of any change that is still waiting. Something live keeps its approved content, and the
   * edit waits in the queue. Anything else is edited in place, and also queued unless it is to stay a draft.
   */
  async edit<Kind extends VettedKind>(
    tx: Tx,
    records: Vettable<Kind>,
    subject: Subject<Kind>,
    revise: (latest: VettedContent[Kind]) => VettedContent[Kind],
    { keepDraft = false } = {},
  ): Promise<void> {
    const waiting = await findWaiting(tx, subject);
    const content = revise(waiting?.content ?? subject.content);
    if (isDeepStrictEqual(content, waiting?.content)) return;

    const version = subject.version + 1;
    await records.mark(tx, subject.id, { version });
    if (subject.live && isDeepStrictEqual(content, subject.content))
      return withdraw(tx, subject.id);
    if (!subject.live) await records.store(tx, subject.id, content);
    if (subject.live || waiting || !keepDraft)
      await this.submit(tx, records, { ...subject, version }, content);
  }

  /** What is already waiting keeps its place in the queue. */
  async submit<Kind extends VettedKind>(
    tx: Tx,
    records: Vettable<Kind>,
    subject: Subject<Kind>,
    content = subject.content,
  ): Promise<void> {
    const { id, partnerId, version, live } = subject;
    await requireVerified(tx, partnerId);
    const now = this.clock.iso();
    const lapsesAt = records.lapsesAt?.(subject, content) ?? null;
    if (lapsesAt !== null && lapsesAt <= now)
      throw conflict(
        'too_late',
        "Check-in has opened, so this can't be changed any more. You can still cancel it.",
      );

    const entry = {
      version,
      content,
      approved: live ? subject.content : null,
      state: 'waiting' as const,
      rejectReason: null,
      lapsesAt,
    };
    await tx.orm
      .insert(submissions)
      .values({
        ...entry,
        subjectId: id,
        kind: records.kind,
        partnerId,
        submittedAt: now,
      })
      .onConflictDoUpdate({
        target: submissions.subjectId,
        set: {
          ...entry,
          submittedAt: sql`case when ${submissions.state} = 'waiting' then ${submissions.submittedAt} else excluded.submitted_at end`,
        },
      });
    if (!live)
      await records.mark(tx, id, { status: 'pending', rejectReason: null });
  }
}
