import type { PartnerSummary, Person } from './account';
import type { IsoTime } from './common';
import type { OpportunityContent, OpportunityStatus } from './opportunity';
import type { PathwayStatus, TaskKind } from './pathway';
import type { RedemptionStatus, RewardContent, RewardStatus } from './shop';
import type { Tag } from './tags';

/** A create or a restock that repeats a device-made `id` happens once. */
export interface Retryable {
  id?: string;
}

/** `POST /partner/rewards/:id/restock`. */
export interface Restock extends Retryable {
  quantity: number;
}

type OptionalContent = 'capacity' | 'checkInRadiusM';

/** `POST /partner/opportunities`. A PATCH takes any part of it. */
export type OpportunityInput = Omit<OpportunityContent, OptionalContent> &
  Partial<Pick<OpportunityContent, OptionalContent>>;

/** `POST /partner/rewards`. A PATCH takes any part of it but the stock. */
export interface RewardInput extends Omit<RewardContent, 'imageUrl'> {
  imageUrl?: string | null;
  stock: number;
}

export interface TaskInput {
  id?: string;
  title: string;
  kind: TaskKind;
  opportunityTag?: Tag | null;
}

export interface MilestoneInput {
  id?: string;
  title: string;
  chipBonus: number;
  tasks: TaskInput[];
}

/** `POST /partner/pathways`. A PATCH takes any part of it. */
export interface PathwayInput {
  title: string;
  description: string;
  milestones: MilestoneInput[];
}

export interface MilestoneContent extends Required<MilestoneInput> {
  tasks: Required<TaskInput>[];
}

export interface PathwayContent extends PathwayInput {
  milestones: MilestoneContent[];
}

export type PartnerContent = Pick<PartnerSummary, 'name' | 'logoUrl'>;

/** All that a moderator reads before a member does. */
export interface VettedContent {
  opportunity: OpportunityContent & { timeZone: string };
  reward: RewardContent;
  pathway: PathwayContent;
  partner: PartnerContent;
}

export type VettedKind = keyof VettedContent;

/** What partners offer to members. */
export const LISTING_KINDS = ['opportunity', 'reward', 'pathway'] as const;
export type ListingKind = (typeof LISTING_KINDS)[number];

export const VETTED_KINDS = [
  ...LISTING_KINDS,
  'partner',
] as const satisfies readonly VettedKind[];

export const SUBMISSION_STATES = ['waiting', 'rejected', 'lapsed'] as const;
export type SubmissionState = (typeof SUBMISSION_STATES)[number];

/** An edit to something live, which members do not see until it is approved. */
export interface Change<Content> {
  content: Content;
  state: SubmissionState;
  rejectReason: string | null;
}

/** A partner's own record: the version that stands, and any change beside it. */
export type Owned<Kind extends VettedKind> = VettedContent[Kind] & {
  id: string;
  version: number;
  change: Change<VettedContent[Kind]> | null;
};

interface Listing<Status> {
  partnerId: string;
  status: Status;
  rejectReason: string | null;
  createdAt: IsoTime;
}

export type OwnOpportunity = Owned<'opportunity'> &
  Listing<OpportunityStatus> & {
    interestCount: number;
    publishedAt: IsoTime | null;
  };
export type OwnReward = Owned<'reward'> &
  Listing<RewardStatus> & {
    stock: number;
    /** The stock before any sales. */
    supplied: number;
  };
export type OwnPathway = Owned<'pathway'> & Listing<PathwayStatus>;
export type OwnOrganisation = Owned<'partner'> & { verified: boolean };

/** `GET /partner/opportunities`. */
export interface OwnOpportunitiesQuery {
  status?: OpportunityStatus;
  ended?: boolean;
}

export type Venue = Pick<
  VettedContent['opportunity'],
  'address' | 'lat' | 'lng' | 'timeZone'
>;

/** A redemption as its reward's partner lists it. The code stays with the member. */
export interface RewardRedemption {
  id: string;
  /** Null once the account is deleted. */
  member: Omit<Person, 'id'> | null;
  cost: number;
  status: RedemptionStatus;
  createdAt: IsoTime;
}

export const IMAGE_TYPES = ['image/png', 'image/jpeg', 'image/webp'] as const;
export type ImageType = (typeof IMAGE_TYPES)[number];
