import { LIMITS, type NotificationPage } from '@yvo/contract';
import { api } from './client';

export const listNotifications = async (cursor: string) =>
  (
    await api.get<NotificationPage>('/notifications', {
      params: { cursor, limit: LIMITS.pageItems },
    })
  ).data;
