import {
  Injectable,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { LIMITS } from '@yvo/contract';
import { MINUTE_MS } from '@yvo/rules';
import {
  ACCESS_KEY,
  hasProfile,
  type AccessLevel,
  type SignedInRequest,
} from '../../common/access';
import { forbidden, signedOut } from '../../common/api-error';
import { RateLimiter, type RateLimit } from '../../common/rate-limiter';
import { hashToken, SessionsService } from './sessions.service';

const ACCOUNT_REQUESTS: RateLimit = {
  name: 'requests',
  allowed: LIMITS.requestsPerMinute,
  perMs: MINUTE_MS,
  message: `That is over ${LIMITS.requestsPerMinute} requests a minute. Wait a minute, then try again.`,
};

@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
    private readonly limiter: RateLimiter,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const level = this.reflector.getAllAndOverride<AccessLevel | undefined>(
      ACCESS_KEY,
      [context.getHandler(), context.getClass()],
    );
    if (level === 'public') return true;
    if (!level) throw forbidden('This route does not state who may use it.');

    const request = context.getArgByIndex<SignedInRequest>(0);
    const token = /^Bearer +(\S+)$/i.exec(
      request.headers.authorization ?? '',
    )?.[1];
    if (!token) throw signedOut();
    request.tokenHash = hashToken(token);
    const account = await this.sessions.accountOf(request.tokenHash);
    if (!account) throw signedOut();
    await this.limiter.spend(ACCOUNT_REQUESTS, account.id);

    if (level === 'member' && !hasProfile(account))
      throw forbidden('Set up your profile first.', 'profile_required');
    if (level === 'partner' && account.role !== 'partner')
      throw forbidden('This is for partner staff.');
    if (level === 'moderator' && account.role !== 'moderator')
      throw forbidden('This is for moderators.');
    request.account = account;
    return true;
  }
}
