import {
  Injectable,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import { hasSocialFeatures, SOCIAL_MIN_AGE } from '@yvo/rules';
import type { SignedInRequest } from '../../common/access';
import { forbidden } from '../../common/api-error';
import { Clock } from '../../common/clock';

/** Says why a route is closed. The queries behind it would show such an account nothing anyway. */
@Injectable()
export class SocialGuard implements CanActivate {
  constructor(private readonly clock: Clock) {}

  canActivate(context: ExecutionContext): boolean {
    const { account } = context.getArgByIndex<SignedInRequest>(0);
    if (hasSocialFeatures(account, this.clock.now())) return true;
    throw forbidden(
      account.role === 'youth'
        ? `Friends and the feed switch on once we are sure that you are ${SOCIAL_MIN_AGE}.`
        : 'Staff accounts have no friends or feed.',
      'social_off',
    );
  }
}
