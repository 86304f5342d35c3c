import { Injectable } from '@nestjs/common';
import type {
  RejectCode,
  SyncItem,
  SyncItemOf,
  SyncKind,
  SyncReply,
  SyncResult,
} from '@yvo/contract';
import {
  idField,
  isRecord,
  readFields,
  type FieldErrors,
  type Fields,
} from '@yvo/rules';
import { sql } from 'drizzle-orm';
import type { Member } from '../../common/access';
import { Clock } from '../../common/clock';
import { Database, type Tx } from '../../database/database';
import { lockActingMember } from '../../database/lock-member';
import { statement, type Placeholders } from '../../database/statement';

export type SyncAnswer = Omit<SyncResult, 'id' | 'swipe'>;
export const ACCEPTED: SyncAnswer = { status: 'accepted', rejectCode: null };
export const rejected = (rejectCode: RejectCode): SyncAnswer => ({
  status: 'rejected',
  rejectCode,
});

type ItemFields<Kind extends SyncKind> = Fields<
  Omit<SyncItemOf<Kind>, 'id' | 'kind'>
>;
type ApplyRun<Item> = (member: Member, items: Item[]) => Promise<SyncResult[]>;
type Step =
  | { apply: ApplyRun<SyncItem>; items: SyncItem[] }
  | { id: unknown; errors: FieldErrors };

const findReceipt = statement<
  { userId: string; id: string },
  { answer: SyncAnswer }
>(
  ({ userId, id }) =>
    sql`select answer from sync_receipts where user_id = ${userId} and id = ${id}`,
);

export interface Receipt {
  userId: string;
  id: string;
  /** A `SyncAnswer` as JSON. */
  answer: string;
}

export const insertReceipt = ({ userId, id, answer }: Placeholders<Receipt>) =>
  sql`insert into sync_receipts (user_id, id, answer) select ${userId}, ${id}, ${answer}::jsonb`;
const saveReceipt = statement(insertReceipt);

/** Takes a device's outbox in order. Features register the kinds of item that they apply. */
@Injectable()
export class SyncService {
  private readonly handlers = new Map<
    unknown,
    { fields: Fields<object>; apply: ApplyRun<SyncItem> }
  >();

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  /** `apply` gets each unbroken run of these kinds, answers every item in order, and keeps `sync_receipts` itself. */
  handleRuns<Kind extends SyncKind>(
    fieldsByKind: { [Each in Kind]: ItemFields<Each> },
    apply: ApplyRun<SyncItemOf<Kind>>,
  ): void {
    for (const [kind, fields] of Object.entries<Fields<object>>(fieldsByKind)) {
      this.handlers.set(kind, {
        fields: { ...fields, id: idField },
        apply: apply as ApplyRun<SyncItem>,
      });
    }
  }

  /**
   * `answer` gets each new item in a transaction of its own, with the member locked.
   * `shortcut` gets it first, and either answers it and keeps its receipt, or changes nothing and gives null.
   */
  handleEach<Kind extends SyncKind>(
    fieldsByKind: { [Each in Kind]: ItemFields<Each> },
    answer: (
      tx: Tx,
      member: Member,
      item: SyncItemOf<Kind>,
    ) => Promise<SyncAnswer>,
    shortcut?: (
      member: Member,
      item: SyncItemOf<Kind>,
    ) => Promise<SyncAnswer | null>,
  ): void {
    this.handleRuns(fieldsByKind, async (member, items) => {
      const results: SyncResult[] = [];
      for (const item of items) {
        const quick = await shortcut?.(member, item);
        results.push(
          quick
            ? { id: item.id, ...quick }
            : await this.answerOnce(member.id, item.id, (tx) =>
                answer(tx, member, item),
              ),
        );
      }
      return results;
    });
  }

  async apply(member: Member, inputs: unknown[]): Promise<SyncReply> {
    const results: SyncResult[] = [];
    for (const step of this.plan(inputs)) {
      if ('apply' in step)
        results.push(...(await step.apply(member, step.items)));
      else results.push(await this.refuse(member.id, step.id, step.errors));
    }
    // The device sets its clock by this.
    return { results, serverTime: this.clock.iso() };
  }

  private plan(inputs: unknown[]): Step[] {
    const steps: Step[] = [];
    for (const input of inputs) {
      const { id, kind } = isRecord(input) ? input : {};
      const handler = this.handlers.get(kind);
      if (!handler) {
        steps.push({
          id,
          errors: {
            kind: `Use one of: ${[...this.handlers.keys()].join(', ')}.`,
          },
        });
        continue;
      }
      const reading = readFields<object>(handler.fields, input);
      if ('errors' in reading) {
        steps.push({ id, errors: reading.errors });
        continue;
      }
      const item = { ...reading.value, kind } as SyncItem;
      const last = steps.at(-1);
      if (last && 'apply' in last && last.apply === handler.apply)
        last.items.push(item);
      else steps.push({ apply: handler.apply, items: [item] });
    }
    return steps;
  }

  private async refuse(
    userId: string,
    givenId: unknown,
    fields: FieldErrors,
  ): Promise<SyncResult> {
    const answer = { ...rejected('invalid'), fields };
    const id = idField.read(givenId);
    if ('value' in id)
      return this.answerOnce(userId, id.value, async () => answer);
    return { id: typeof givenId === 'string' ? givenId : '', ...answer };
  }

  /** The same id always gets its first answer again. */
  private answerOnce(
    userId: string,
    id: string,
    decide: (tx: Tx) => Promise<SyncAnswer>,
  ): Promise<SyncResult> {
    return this.db.transaction(async (tx) => {
      await lockActingMember(tx, userId);
      const receipt = await tx.first(findReceipt, { userId, id });
      if (receipt) return { id, ...receipt.answer };
      const answer = await decide(tx);
      await tx.all(saveReceipt, { userId, id, answer: JSON.stringify(answer) });
      return { id, ...answer };
    });
  }
}
