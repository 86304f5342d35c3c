import type { Coordinates, IsoTime } from './common';
import type { ActivityType } from './feed';
import type { MutableNotificationType } from './notification';
import type { Tag } from './tags';

export const ROLES = ['youth', 'partner', 'moderator'] as const;
export type Role = (typeof ROLES)[number];

/** All that a member or staff ever learn of another person. */
export interface Person {
  id: string;
  handle: string;
  displayName: string;
}

export interface PartnerSummary {
  id: string;
  name: string;
  verified: boolean;
  /** A path on our own server, such as `/api/v1/images/…`. */
  logoUrl: string | null;
}

export interface Place extends Coordinates {
  name: string;
  region: string;
  country: string;
}

/** `GET /server`: what the app needs to know before sign-in. */
export interface ServerInfo {
  channels: { email: boolean; phone: boolean };
  /** Null in production. */
  demo: { town: Place; accounts: { contact: string; label: string }[] } | null;
}

/** `POST /auth/code` and `POST /me/contact/code`. */
export interface CodeRequest {
  contact: string;
}

/** `POST /auth/verify` and `POST /me/contact/verify`. */
export interface VerifyRequest extends CodeRequest {
  code: string;
}

export interface VerifyReply {
  token: string;
  isNewProfile: boolean;
  userId: string;
}

/** `POST /auth/revoke`. */
export interface RevokeRequest {
  /** The token's SHA-256, in hexadecimal. */
  tokenHash: string;
}

export interface RevokeReply {
  /** The device should erase what it still holds for the session's account. */
  accountDeleted: boolean;
}

/** `PUT /me/profile`. */
export interface ProfileInput {
  handle: string;
  displayName: string;
  birthYear: number;
  homeLat: number;
  homeLng: number;
  homeName?: string;
  radiusKm: number;
  interestTags: Tag[];
}

/** `PATCH /me/settings`. */
export interface SettingsInput {
  radiusKm?: number;
  pushOptIn?: Partial<Record<MutableNotificationType, boolean>>;
  sharing?: Partial<Record<ActivityType, boolean>>;
  goalRewardId?: string | null;
}

/** `GET /handles/suggestion?name=`. */
export interface HandleSuggestion {
  handle: string;
}

/** Profile fields are null until `hasProfile`. */
export interface Me {
  id: string;
  role: Role;
  contact: string;
  partnerId: string | null;
  partner: PartnerSummary | null;
  hasProfile: boolean;
  handle: string | null;
  displayName: string | null;
  birthYear: number | null;
  homeLat: number | null;
  homeLng: number | null;
  homeName: string | null;
  radiusKm: number;
  interestTags: Tag[];
  pushOptIn: Record<MutableNotificationType, boolean>;
  sharing: Record<ActivityType, boolean>;
  /** False for staff, and for anyone who may be under 13. */
  socialEnabled: boolean;
  balance: number;
  goalRewardId: string | null;
  createdAt: IsoTime;
}
