import type { Opportunity, Page } from '@yvo/contract';
import { api } from './client';

export const getAttended = async (cursor: string) =>
  (
    await api.get<Page<Opportunity>>('/calendar', {
      params: { when: 'past', cursor },
    })
  ).data;
