import type { PartnerSummary, Person } from './account';
import type { IsoTime } from './common';

export const REWARD_STATUSES = [
  'pending',
  'live',
  'paused',
  'rejected',
  'cancelled',
] as const;
export type RewardStatus = (typeof REWARD_STATUSES)[number];

export const REDEMPTION_STATUSES = [
  'issued',
  'fulfilled',
  'cancelled',
] as const;
export type RedemptionStatus = (typeof REDEMPTION_STATUSES)[number];

/** What a partner writes and a moderator vets. */
export interface RewardContent {
  title: string;
  description: string;
  imageUrl: string | null;
  cost: number;
}

export interface Reward extends RewardContent {
  id: string;
  partnerId: string;
  partner: PartnerSummary;
  stock: number;
  status: RewardStatus;
}

/** `POST /redemptions`. The device makes the id, and `cost` is the one that the member was shown. */
export interface RedeemRequest {
  id: string;
  rewardId: string;
  cost: number;
}

/** The title, description and cost are the reward's at the time of the sale. */
export interface Redemption {
  id: string;
  rewardId: string;
  rewardTitle: string;
  rewardDescription: string;
  partnerName: string;
  cost: number;
  code: string;
  status: RedemptionStatus;
  createdAt: IsoTime;
  fulfilledAt: IsoTime | null;
  cancelledAt: IsoTime | null;
  cancelReason: string | null;
}

/** `POST /redemptions/:id/settle`. Null is final: nothing was bought under this id, and nothing will be. */
export interface Settlement {
  redemption: Redemption | null;
}

/** `POST /partner/redemptions/look-up` and `/verify`. */
export interface CounterRequest {
  code: string;
}

/** `POST /partner/redemptions/cancel`. The member reads the reason. */
export interface CancelRequest extends CounterRequest {
  reason?: string;
}

/** A redemption as staff see it. */
export interface CounterRedemption extends Redemption {
  /** Null once the account is deleted. */
  member: Omit<Person, 'id'> | null;
  /** The caller fulfilled or cancelled it, perhaps without getting the reply. */
  closedByYou: boolean;
}
