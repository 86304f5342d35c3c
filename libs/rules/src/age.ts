import type { Role } from '@yvo/contract';

export const SOCIAL_MIN_AGE = 13;

/** Only the birth year is known, so every age rule assumes that the birthday is still to come. */
export const leastAge = (birthYear: number, now: Date) =>
  now.getUTCFullYear() - birthYear - 1;

export const hasSocialFeatures = (
  account: { role: Role; birthYear: number | null },
  now: Date,
) =>
  account.role === 'youth' &&
  account.birthYear !== null &&
  leastAge(account.birthYear, now) >= SOCIAL_MIN_AGE;

/** Members of this age or more, and members under `ADULT_AGE`, cannot find or befriend each other. */
export const KEPT_APART_AGE = 21;
export const ADULT_AGE = 18;

/** The year from whose first day a member has the social features. */
export const socialFromYear = (birthYear: number) =>
  birthYear + SOCIAL_MIN_AGE + 1;
