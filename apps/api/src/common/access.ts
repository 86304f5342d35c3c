import {
  applyDecorators,
  createParamDecorator,
  SetMetadata,
} from '@nestjs/common';
import { ApiBearerAuth } from '@nestjs/swagger';
import type { Role, Tag } from '@yvo/contract';
import type { Request } from 'express';

/** `account` is anyone signed in, and `member` is anyone with a profile, staff too. */
export type AccessLevel =
  'public' | 'account' | 'member' | 'partner' | 'moderator';

export const ACCESS_KEY = 'access';

/** Every route states its access, itself or on its controller. One that does not is refused. */
export const Access = (level: AccessLevel) =>
  applyDecorators(
    SetMetadata(ACCESS_KEY, level),
    ...(level === 'public' ? [] : [ApiBearerAuth()]),
  );

export interface Account {
  id: string;
  role: Role;
  partnerId: string | null;
  handle: string | null;
  displayName: string | null;
  birthYear: number | null;
  homeLat: number | null;
  homeLng: number | null;
  radiusKm: number;
  interestTags: Tag[];
}

/** The caller of a `member` route. */
export interface Member extends Account {
  handle: string;
  displayName: string;
  birthYear: number;
  homeLat: number;
  homeLng: number;
}

/** The caller of a `partner` route. */
export interface Staff extends Account {
  partnerId: string;
}

export const hasProfile = (account: Account): account is Member =>
  account.handle !== null;

export interface SignedInRequest extends Request {
  account: Account;
  tokenHash: string;
}

export const Caller = createParamDecorator(
  (_data, context) =>
    context.switchToHttp().getRequest<SignedInRequest>().account,
);
