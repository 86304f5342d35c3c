import type { PartnerSummary } from './account';
import type { IsoTime } from './common';

export const REWARD_STATUSES = [
  'pending',
  'live',
  'paused',
  'rejected',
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

export interface RedeemRequest {
  id: string;
  rewardId: string;
  cost: number;
}

export interface Redemption {
  id: string;
  rewardId: string;
  rewardTitle: string;
  partnerName: string;
  cost: number;
  code: string;
  status: RedemptionStatus;
  createdAt: IsoTime;
  fulfilledAt: IsoTime | null;
}
