import {
  VETTING_PATHS,
  type Coordinates,
  type ImageType,
  type OpportunityInput,
  type OwnOpportunitiesQuery,
  type OwnOpportunity,
  type OwnOrganisation,
  type OwnPathway,
  type OwnReward,
  type Page,
  type PartnerContent,
  type PathwayInput,
  type Restock,
  type Retryable,
  type RewardInput,
  type RewardRedemption,
  type Venue,
  type VettedContent,
  type VettedKind,
} from '@yvo/contract';
import { api } from './client';

const UPLOAD_TIMEOUT_MS = 60_000;

const get = async <Reply>(path: string, params?: object) =>
  (await api.get<Reply>(`/partner/${path}`, { params })).data;

/** The routes that opportunities, rewards and pathways have alike. */
const ownRecords = <Own, Input, Edit = Input>(path: string) => ({
  list: (cursor?: string, query?: OwnOpportunitiesQuery) =>
    get<Page<Own>>(path, { ...query, cursor }),
  read: (id: string) => get<Own>(`${path}/${encodeURIComponent(id)}`),
  create: async (input: Input & Retryable) =>
    (await api.post<Own>(`/partner/${path}`, input)).data,
  edit: async (id: string, input: Edit) =>
    (await api.patch<Own>(`/partner/${path}/${id}`, input)).data,
});

export const ownOpportunities = ownRecords<OwnOpportunity, OpportunityInput>(
  VETTING_PATHS.opportunity,
);
export const ownRewards = ownRecords<
  OwnReward,
  RewardInput,
  Omit<RewardInput, 'stock'>
>(VETTING_PATHS.reward);
export const ownPathways = ownRecords<OwnPathway, PathwayInput>(
  VETTING_PATHS.pathway,
);

/** Editing a record back to its approved content takes its change away. */
export const discardChange = (
  kind: VettedKind,
  id: string,
  approved: VettedContent[VettedKind],
) =>
  api.patch(
    kind === 'partner'
      ? '/partner/organisation'
      : `/partner/${VETTING_PATHS[kind]}/${id}`,
    { ...approved, stock: undefined, change: undefined },
  );

export const submitOpportunity = (id: string) =>
  api.post(`/partner/opportunities/${id}/submit`);

export const cancelOpportunity = (id: string) =>
  api.post(`/partner/opportunities/${id}/cancel`);

export const listVenues = async () => (await get<Page<Venue>>('venues')).items;

export const findTimeZone = async ({ lat, lng }: Coordinates) =>
  (await get<{ timeZone: string }>('time-zone', { lat, lng })).timeZone;

export const restockReward = (rewardId: string, restock: Restock) =>
  api.post(`/partner/rewards/${rewardId}/restock`, restock);

export const setRewardPaused = (id: string, paused: boolean) =>
  api.post(`/partner/rewards/${id}/${paused ? 'pause' : 'resume'}`);

export const listRewardRedemptions = (id: string, cursor?: string) =>
  get<Page<RewardRedemption>>(`rewards/${encodeURIComponent(id)}/redemptions`, {
    cursor,
  });

export const readOrganisation = () => get<OwnOrganisation>('organisation');

export const editOrganisation = async (content: PartnerContent) =>
  (await api.patch<OwnOrganisation>('/partner/organisation', content)).data;

export const uploadImage = async (data: ArrayBuffer, type: ImageType) =>
  (
    await api.post<{ url: string }>('/partner/images', data, {
      headers: { 'Content-Type': type },
      timeout: UPLOAD_TIMEOUT_MS,
    })
  ).data.url;

/** An upload as a data URI, since its own address answers only once it is approved. */
export const previewImage = async (
  url: string,
  reader: 'partner' | 'moderation',
) =>
  (
    await api.get<{ dataUri: string }>(
      `/${reader}/images/${url.split('/').pop()}`,
    )
  ).data.dataUri;
