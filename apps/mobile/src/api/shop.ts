import {
  LIMITS,
  type LedgerFilter,
  type LedgerPage,
  type Page,
  type RedeemRequest,
  type Redemption,
  type Reward,
  type Settlement,
} from '@yvo/contract';
import { api } from './client';

const limit = LIMITS.pageItems;

export const listLedger = async (cursor: string, filter?: LedgerFilter) =>
  (await api.get<LedgerPage>('/ledger', { params: { cursor, filter, limit } }))
    .data;

export const listRewards = async (cursor: string) =>
  (await api.get<Page<Reward>>('/rewards', { params: { cursor, limit } })).data;

export const getReward = async (id: string) =>
  (await api.get<Reward>(`/rewards/${encodeURIComponent(id)}`)).data;

export const listRedemptions = async (cursor: string) =>
  (
    await api.get<Page<Redemption>>('/redemptions', {
      params: { cursor, limit },
    })
  ).data;

export const getRedemption = async (id: string) =>
  (await api.get<Redemption>(`/redemptions/${encodeURIComponent(id)}`)).data;

export const postRedemption = async (request: RedeemRequest) =>
  (await api.post<Redemption>('/redemptions', request)).data;

export const settleRedemption = async (id: string) =>
  (await api.post<Settlement>(`/redemptions/${id}/settle`)).data;
