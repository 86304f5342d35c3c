import type { INestApplication } from '@nestjs/common';
import { links, type Coordinates } from '@yvo/contract';
import { DAY_MS, HOUR_MS, weekIndex } from '@yvo/rules';
import { randomBytes, randomUUID } from 'node:crypto';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { partners, users } from '../database/schema/accounts';
import { checkIns } from '../database/schema/check-ins';
import { opportunities } from '../database/schema/opportunities';
import { rewards } from '../database/schema/shop';
import { friendships } from '../database/schema/social';
import { SessionsService } from '../modules/auth/sessions.service';
import { LedgerWriter } from '../modules/ledger/ledger-writer';

export const CHICAGO: Coordinates = { lat: 41.88, lng: -87.63 };

export type TestAccount = typeof users.$inferSelect & {
  token: string;
  contact: string;
  handle: string;
  displayName: string;
};

function only<Row>([row]: Row[]): Row {
  if (!row) throw new Error('The insert returned no row');
  return row;
}

/** Puts a test's starting state straight into the database, around one town. */
export class Fixtures {
  private readonly db: Database;
  private readonly clock: Clock;

  constructor(
    private readonly app: INestApplication,
    readonly town: Coordinates = CHICAGO,
  ) {
    this.db = app.get(Database);
    this.clock = app.get(Clock);
  }

  /** The same fixtures around another town, whose opportunities this one's members do not see. */
  in(town: Coordinates): Fixtures {
    return new Fixtures(this.app, town);
  }

  async partner(values: Partial<typeof partners.$inferInsert> = {}) {
    return only(
      await this.db.orm
        .insert(partners)
        .values({
          name: 'Greenway Friends',
          verified: true,
          createdAt: this.clock.iso(),
          ...values,
        })
        .returning(),
    );
  }

  /** A signed-in 15-year-old with a profile. */
  async member({
    chips = 0,
    ...values
  }: Partial<typeof users.$inferInsert> & {
    chips?: number;
  } = {}): Promise<TestAccount> {
    const unique = randomBytes(5).toString('hex');
    const {
      authId: contact,
      handle,
      displayName,
    } = {
      authId: values.authId ?? `${unique}@example.org`,
      handle: values.handle ?? `m_${unique}`,
      displayName: values.displayName ?? 'Sample Member',
    };
    const user = only(
      await this.db.orm
        .insert(users)
        .values({
          authId: contact,
          handle,
          displayName,
          birthYear: this.clock.now().getUTCFullYear() - 16,
          homeLat: this.town.lat,
          homeLng: this.town.lng,
          homeName: 'Sample Town',
          createdAt: this.clock.iso(),
          ...values,
        })
        .returning(),
    );
    await this.chips(user, chips);
    return {
      ...user,
      contact,
      handle,
      displayName,
      token: await this.app.get(SessionsService).open(this.db, user.id),
    };
  }

  async staff(
    partner?: { id: string },
    values: Partial<typeof users.$inferInsert> = {},
  ): Promise<TestAccount> {
    return this.member({
      role: 'partner',
      partnerId: (partner ?? (await this.partner())).id,
      birthYear: 1990,
      displayName: 'Sample Staff',
      ...values,
    });
  }

  moderator(): Promise<TestAccount> {
    return this.member({
      role: 'moderator',
      birthYear: 1985,
      displayName: 'Sample Moderator',
    });
  }

  /** Published, at the town's centre, two hours long, and starting tomorrow unless `startsInMs` says otherwise. */
  async opportunity({
    startsInMs = DAY_MS,
    ...values
  }: Partial<typeof opportunities.$inferInsert> & {
    startsInMs?: number;
  } = {}) {
    const startAt = values.startAt ?? this.clock.iso(startsInMs);
    const wasApproved = ['published', 'cancelled'].includes(
      values.status ?? 'published',
    );
    return only(
      await this.db.orm
        .insert(opportunities)
        .values({
          partnerId: values.partnerId ?? (await this.partner()).id,
          title: 'Riverbank clean-up',
          description: 'Gloves and bags are provided.',
          tags: ['outdoors', 'service'],
          ...this.town,
          address: '1 Sample Street',
          timeZone: 'America/Chicago',
          startAt,
          endAt: new Date(Date.parse(startAt) + 2 * HOUR_MS).toISOString(),
          chipValue: 10,
          serviceHours: 2,
          status: 'published',
          publishedAt: wasApproved ? this.clock.iso() : null,
          createdAt: this.clock.iso(),
          ...values,
        })
        .returning(),
    );
  }

  async reward({
    stock = 10,
    ...values
  }: Partial<typeof rewards.$inferInsert> = {}) {
    return only(
      await this.db.orm
        .insert(rewards)
        .values({
          partnerId:
            values.partnerId ??
            (await this.partner({ name: 'Corner Bakery' })).id,
          title: 'Hot chocolate',
          description: 'One regular cup.',
          cost: 30,
          stock,
          supplied: stock,
          status: 'live',
          createdAt: this.clock.iso(),
          ...values,
        })
        .returning(),
    );
  }

  async friends(requester: { id: string }, addressee: { id: string }) {
    const now = this.clock.iso();
    return only(
      await this.db.orm
        .insert(friendships)
        .values({
          requesterId: requester.id,
          addresseeId: addressee.id,
          status: 'accepted',
          createdAt: now,
          answeredAt: now,
        })
        .returning(),
    );
  }

  /** Pays chips for check-ins of two years ago, so that every ledger row has its source and no streak is running. */
  async chips({ id: userId }: { id: string }, amount: number): Promise<void> {
    for (let left = amount; left > 0; left -= 100) {
      const {
        id: opportunityId,
        title,
        startAt,
        timeZone,
        chipValue,
      } = await this.opportunity({
        title: 'Earlier shift',
        chipValue: Math.min(left, 100),
        startsInMs: -730 * DAY_MS,
      });
      const id = randomUUID();
      await this.db.transaction(async (tx) => {
        await tx.orm.insert(checkIns).values({
          id,
          userId,
          opportunityId,
          capturedAt: startAt,
          syncedAt: startAt,
          week: weekIndex(Date.parse(startAt), timeZone),
          status: 'accepted',
        });
        await this.app.get(LedgerWriter).post(tx, {
          userId,
          delta: chipValue,
          reason: 'checkin',
          refId: id,
          title,
          target: links.opportunity(opportunityId),
        });
      });
    }
  }
}
