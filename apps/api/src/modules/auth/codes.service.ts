import { Injectable, type OnModuleInit } from '@nestjs/common';
import { LIMITS } from '@yvo/contract';
import { HOUR_MS, MINUTE_MS } from '@yvo/rules';
import { and, desc, eq, gt, isNull, lt, sql } from 'drizzle-orm';
import { hash, randomInt, randomUUID } from 'node:crypto';
import { ApiError, overLimit } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { RateLimiter, type RateLimit } from '../../common/rate-limiter';
import { Settings } from '../../config/settings';
import { Database } from '../../database/database';
import { oneTimeCodes } from '../../database/schema/accounts';
import { Jobs } from '../jobs/jobs';
import { CodeSender } from './code-sender';

const CODE_MINUTES = 10;
const WRONG_GUESSES = 5;

const CODES_PER_ADDRESS: RateLimit = {
  name: 'codes',
  allowed: LIMITS.codesPerAddressPerHour,
  perMs: HOUR_MS,
  message: `This network has asked for ${LIMITS.codesPerAddressPerHour} codes in an hour. Try again later, or on mobile data.`,
};

/** `forUserId` is set when a signed-in account proves a new contact. */
export interface CodePurpose {
  contact: string;
  forUserId?: string;
}

const hashCode = (id: string, code: string) => hash('sha256', `${id}:${code}`);

@Injectable()
export class CodesService implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly settings: Settings,
    private readonly sender: CodeSender,
    private readonly limiter: RateLimiter,
    private readonly jobs: Jobs,
  ) {}

  onModuleInit(): void {
    this.jobs.every('forget-codes', HOUR_MS, () =>
      this.db.orm
        .delete(oneTimeCodes)
        .where(lt(oneTimeCodes.createdAt, this.clock.iso(-HOUR_MS))),
    );
  }

  async send(
    { contact, forUserId }: CodePurpose,
    networkAddress: string,
  ): Promise<void> {
    if (this.settings.mode === 'demo') return;
    const deliver = this.sender.channelTo(contact);
    await this.limiter.spend(CODES_PER_ADDRESS, networkAddress);

    const id = randomUUID();
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    await this.db.transaction(async ({ orm }) => {
      await orm.execute(
        sql`select pg_advisory_xact_lock(hashtext(${contact}))`,
      );
      const recent = await orm.$count(
        oneTimeCodes,
        and(
          eq(oneTimeCodes.contact, contact),
          gt(oneTimeCodes.createdAt, this.clock.iso(-HOUR_MS)),
        ),
      );
      if (recent >= LIMITS.codesPerContactPerHour) {
        throw overLimit(
          `You can ask for ${LIMITS.codesPerContactPerHour} codes an hour. Use the last one, or try again later.`,
        );
      }
      await orm.insert(oneTimeCodes).values({
        id,
        contact,
        forUserId,
        codeHash: hashCode(id, code),
        createdAt: this.clock.iso(),
      });
    });
    try {
      await deliver(
        `${code} is your Youth Volunteer Opportunity code. It works for ${CODE_MINUTES} minutes. Don't share it.`,
      );
    } catch (error) {
      // An outage must not use up the member's codes for the hour.
      await this.db.orm.delete(oneTimeCodes).where(eq(oneTimeCodes.id, id));
      throw error;
    }
  }

  /** Uses up the contact's newest code, or answers 400. The demo takes any six digits. */
  async confirm(
    { contact, forUserId }: CodePurpose,
    code: string,
  ): Promise<void> {
    if (this.settings.mode === 'demo') return;
    // The refusal is thrown after the commit, so that a wrong guess counts.
    const refusal = await this.db.transaction(async ({ orm }) => {
      const [newest] = await orm
        .select()
        .from(oneTimeCodes)
        .where(
          and(
            eq(oneTimeCodes.contact, contact),
            forUserId
              ? eq(oneTimeCodes.forUserId, forUserId)
              : isNull(oneTimeCodes.forUserId),
          ),
        )
        .orderBy(desc(oneTimeCodes.serial))
        .limit(1)
        .for('update');
      if (
        !newest ||
        newest.used ||
        newest.wrongGuesses >= WRONG_GUESSES ||
        newest.createdAt < this.clock.iso(-CODE_MINUTES * MINUTE_MS)
      ) {
        return {
          code: 'code_expired',
          message: "That code doesn't work any more. Ask for a new one.",
        };
      }
      const right = newest.codeHash === hashCode(newest.id, code);
      await orm
        .update(oneTimeCodes)
        .set(right ? { used: true } : { wrongGuesses: newest.wrongGuesses + 1 })
        .where(eq(oneTimeCodes.id, newest.id));
      return right
        ? null
        : {
            code: 'wrong_code',
            message: "That code isn't right. Check it and try again.",
          };
    });
    if (refusal)
      throw new ApiError(400, refusal.code, refusal.message, {
        fields: { code: refusal.message },
      });
  }
}
