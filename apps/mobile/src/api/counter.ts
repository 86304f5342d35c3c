import type { CancelRequest, CounterRedemption } from '@yvo/contract';
import { api } from './client';

/** Whose routes to call. Only a partner can confirm a code. */
export type Desk = 'partner' | 'moderation';

const post = async (desk: Desk, action: string, request: CancelRequest) =>
  (await api.post<CounterRedemption>(`/${desk}/redemptions/${action}`, request))
    .data;

export const lookUpCode = (desk: Desk, code: string) =>
  post(desk, 'look-up', { code });

export const verifyCode = (code: string) => post('partner', 'verify', { code });

export const cancelCode = (desk: Desk, request: CancelRequest) =>
  post(desk, 'cancel', request);
