import { Injectable } from '@nestjs/common';
import type { PartnerWithStaff, StaffInvitation } from '@yvo/contract';
import { ADULT_AGE, leastAge } from '@yvo/rules';
import { and, eq } from 'drizzle-orm';
import { ApiError, conflict, notFound } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { Settings } from '../../config/settings';
import { Database, type Tx } from '../../database/database';
import { users } from '../../database/schema/accounts';
import { decisions } from '../../database/schema/moderation';
import { SocialChanges } from '../activity/social-changes';
import { CodeSender } from '../auth/code-sender';
import { normaliseContact } from '../auth/contact';
import { SessionsService } from '../auth/sessions.service';
import { DecisionLog } from '../decisions/decision-log';
import { LiveUpdates } from '../realtime/live-updates';
import { PartnersService } from './partners.service';

type User = typeof users.$inferSelect;

const refusedContact = (code: string, message: string) =>
  conflict(code, message, { fields: { contact: message } });

/** Who is partner staff and who is a moderator. */
@Injectable()
export class StaffAccountsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly settings: Settings,
    private readonly partners: PartnersService,
    private readonly sessions: SessionsService,
    private readonly sender: CodeSender,
    private readonly social: SocialChanges,
    private readonly live: LiveUpdates,
    private readonly log: DecisionLog,
  ) {}

  /** The operator's command. It gives the account's id, and also lets a suspended moderator back in. */
  grantModerator(typedContact: string): Promise<string> {
    return this.db.transaction(async (tx) => {
      const user = await this.lockOrOpen(tx, typedContact);
      if (user.role === 'moderator' && !user.suspendedAt) return user.id;
      if (user.role === 'partner')
        throw refusedContact(
          'partner_staff',
          "That contact is a partner's staff. Use another, so that nobody vets their own work.",
        );
      if (
        user.birthYear !== null &&
        leastAge(user.birthYear, this.clock.now()) < ADULT_AGE
      )
        throw refusedContact(
          'too_young',
          `That contact belongs to a member who may be under ${ADULT_AGE}.`,
        );
      await this.assign(tx, user.id, { role: 'moderator', suspendedAt: null });
      await this.log.record(tx, {
        action: 'moderator_granted',
        actorId: null,
        memberId: user.id,
      });
      return user.id;
    });
  }

  async invite(
    actorId: string,
    partnerId: string,
    typedContact: string,
  ): Promise<StaffInvitation> {
    const { name } = await this.partners.read(partnerId);
    const { id, contact, displayName } = await this.db.transaction(
      async (tx) => {
        const user = await this.lockOrOpen(tx, typedContact);
        if (user.partnerId === partnerId) return user;
        await this.requireInvitable(tx, user);
        await this.assign(tx, user.id, { role: 'partner', partnerId });
        await this.log.record(tx, {
          action: 'staff_invited',
          actorId,
          memberId: user.id,
          subjectId: partnerId,
          title: name,
        });
        return user;
      },
    );
    return {
      id,
      contact,
      displayName,
      messageSent: await this.sendInvitation(contact, name),
    };
  }

  /** The account stays, as an ordinary member's, and is signed out everywhere. */
  remove(
    actorId: string,
    partnerId: string,
    userId: string,
  ): Promise<PartnerWithStaff> {
    return this.db.transaction(async (tx) => {
      const [user] = await tx.orm
        .select({ id: users.id })
        .from(users)
        .where(and(eq(users.id, userId), eq(users.partnerId, partnerId)))
        .for('no key update');
      if (!user) throw notFound('member of staff');
      await this.assign(tx, userId, { role: 'youth', partnerId: null });
      await this.sessions.endAll(tx, userId);
      const partner = await this.partners.read(partnerId, tx);
      await this.log.record(tx, {
        action: 'staff_removed',
        actorId,
        memberId: userId,
        subjectId: partnerId,
        title: partner.name,
      });
      return partner;
    });
  }

  /** Someone who has only signed in is not a member yet, and former staff can be asked back. */
  private async requireInvitable(
    tx: Tx,
    { id, role, handle }: User,
  ): Promise<void> {
    if (role !== 'youth')
      throw refusedContact(
        'already_staff',
        "That contact is already a moderator or another partner's staff.",
      );
    const wasStaff = and(
      eq(decisions.memberId, id),
      eq(decisions.action, 'staff_removed'),
    );
    if (handle !== null && !(await tx.orm.$count(decisions, wasStaff)))
      throw refusedContact(
        'contact_is_member',
        "That contact is a member's. Ask them for a work email or phone.",
      );
  }

  private async lockOrOpen(tx: Tx, typedContact: string) {
    const contact = normaliseContact(typedContact, this.settings.phoneCountry);
    const [user] = await tx.orm
      .insert(users)
      .values({ authId: contact, createdAt: this.clock.iso() })
      .onConflictDoUpdate({ target: users.authId, set: { authId: contact } })
      .returning();
    if (!user) throw notFound('account');
    return { ...user, contact };
  }

  private async assign(
    tx: Tx,
    id: string,
    values: Partial<Pick<User, 'role' | 'partnerId' | 'suspendedAt'>>,
  ): Promise<void> {
    await tx.orm.update(users).set(values).where(eq(users.id, id));
    await this.social.refresh(tx, id);
    tx.afterCommit(() => this.live.changed(id, 'me'));
  }

  /** The invitation stands even if its message can't go out. */
  private async sendInvitation(
    contact: string,
    partnerName: string,
  ): Promise<boolean> {
    try {
      await this.sender.channelTo(contact)(
        `You have been added to the staff of ${partnerName}. Open the app and sign in with ${contact}, then find the partner console under Me.`,
        'You are invited to the partner console',
      );
      return true;
    } catch (error) {
      if (error instanceof ApiError) return false;
      throw error;
    }
  }
}
