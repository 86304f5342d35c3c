import type { CheckIn } from '@yvo/contract';
import { api } from './client';

export const getCheckIn = async (id: string) =>
  (await api.get<CheckIn>(`/check-ins/${id}`)).data;
