import { Injectable } from '@nestjs/common';
import type { CodeRequest, VerifyReply, VerifyRequest } from '@yvo/contract';
import { eq } from 'drizzle-orm';
import { conflict, forbidden } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { Settings } from '../../config/settings';
import { Database } from '../../database/database';
import { violates } from '../../database/errors';
import { lockActingMember } from '../../database/lock-member';
import { users } from '../../database/schema/accounts';
import { LiveUpdates } from '../realtime/live-updates';
import { CodesService } from './codes.service';
import { normaliseContact } from './contact';
import { SessionsService } from './sessions.service';

@Injectable()
export class AuthService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly settings: Settings,
    private readonly codes: CodesService,
    private readonly sessions: SessionsService,
    private readonly live: LiveUpdates,
  ) {}

  /** Never looks the account up, so the reply cannot tell whether it exists. */
  sendCode(
    request: CodeRequest,
    networkAddress: string,
    forUserId?: string,
  ): Promise<void> {
    return this.codes.send(
      { contact: this.contactOf(request), forUserId },
      networkAddress,
    );
  }

  async signIn(request: VerifyRequest): Promise<VerifyReply> {
    const contact = this.contactOf(request);
    await this.codes.confirm({ contact }, request.code);
    return this.db.transaction(async (tx) => {
      const [user] = await tx.orm
        .insert(users)
        .values({ authId: contact, createdAt: this.clock.iso() })
        .onConflictDoUpdate({ target: users.authId, set: { authId: contact } })
        .returning();
      if (!user || user.suspendedAt)
        throw forbidden(
          'A moderator has paused this account. Ask the people who run this app for help.',
          'suspended',
        );
      return {
        token: await this.sessions.open(tx, user.id),
        isNewProfile: user.handle === null,
        userId: user.id,
      };
    });
  }

  async changeContact(userId: string, request: VerifyRequest): Promise<void> {
    const contact = this.contactOf(request);
    await this.codes.confirm({ contact, forUserId: userId }, request.code);
    await this.db
      .transaction(async (tx) => {
        await lockActingMember(tx, userId);
        await tx.orm
          .update(users)
          .set({ authId: contact })
          .where(eq(users.id, userId));
        tx.afterCommit(() => this.live.changed(userId, 'me'));
      })
      .catch((error: unknown) => {
        throw violates(error, 'users_contact_unique')
          ? conflict(
              'contact_taken',
              'Another account already uses that email or phone.',
            )
          : error;
      });
  }

  private contactOf({ contact }: CodeRequest): string {
    return normaliseContact(contact, this.settings.phoneCountry);
  }
}
