import {
  VETTING_PATHS,
  type BirthYearCorrection,
  type Decision,
  type FlaggedCheckIn,
  type ListingKind,
  type LiveListing,
  type ModeratedMember,
  type ModerationSummary,
  type OpenReport,
  type Page,
  type PartnerSummary,
  type PartnerWithStaff,
  type QueueItem,
  type StaffInvitation,
} from '@yvo/contract';
import { api } from './client';

const get = async <Reply>(path: string, params?: object) =>
  (await api.get<Reply>(`/moderation/${path}`, { params })).data;

const post = async <Reply>(path: string, body?: object) =>
  (await api.post<Reply>(`/moderation/${path}`, body)).data;

export const readSummary = () => get<ModerationSummary>('summary');

export const listQueue = (cursor?: string) =>
  get<Page<QueueItem>>('queue', { cursor });

export const approve = ({ kind, id, version }: QueueItem) =>
  post(`${VETTING_PATHS[kind]}/${id}/approve`, { version });

export const reject = ({ kind, id, version }: QueueItem, reason: string) =>
  post(`${VETTING_PATHS[kind]}/${id}/reject`, { version, reason });

export const listReports = (cursor?: string) =>
  get<Page<OpenReport>>('reports', { cursor });

export const closeReport = (id: string) => post(`reports/${id}/close`);

export const listFlags = (cursor?: string) =>
  get<Page<FlaggedCheckIn>>('flags', { cursor });

export const closeFlag = (id: string) => post(`flags/${id}/close`);

export const takeDown = (kind: ListingKind, id: string, reason: string) =>
  post(`${VETTING_PATHS[kind]}/${id}/take-down`, { reason });

/** Without a handle, the suspended accounts. */
export const listMembers = (handle?: string, cursor?: string) =>
  get<Page<ModeratedMember>>('members', { handle, cursor });

export const readMember = (id: string) =>
  get<ModeratedMember>(`members/${encodeURIComponent(id)}`);

export const suspendMember = (id: string, reason: string) =>
  post(`members/${id}/suspend`, { reason });

export const restoreMember = (id: string) => post(`members/${id}/restore`);

export const correctBirthYear = (id: string, correction: BirthYearCorrection) =>
  post(`members/${id}/birth-year`, correction);

export const listPartners = (name: string, cursor?: string) =>
  get<Page<PartnerSummary>>('partners', { name, cursor });

export const readPartner = (id: string) =>
  get<PartnerWithStaff>(`partners/${encodeURIComponent(id)}`);

export const listLiveListings = (partnerId: string, cursor?: string) =>
  get<Page<LiveListing>>(`partners/${partnerId}/listings`, { cursor });

export const createPartner = (id: string, name: string) =>
  post<PartnerWithStaff>('partners', { id, name });

export const setPartnerVerified = (id: string, verified: boolean) =>
  post(`partners/${id}/${verified ? 'verify' : 'unverify'}`);

export const inviteStaff = (partnerId: string, contact: string) =>
  post<StaffInvitation>(`partners/${partnerId}/staff`, { contact });

export const removeStaff = (partnerId: string, userId: string) =>
  api.delete(`/moderation/partners/${partnerId}/staff/${userId}`);

export const listDecisions = (cursor?: string) =>
  get<Page<Decision>>('decisions', { cursor });
