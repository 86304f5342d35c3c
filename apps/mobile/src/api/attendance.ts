import type { AttendancePage, AttendanceView } from '@yvo/contract';
import { api } from './client';

const listPath = (opportunityId: string) =>
  `/partner/opportunities/${opportunityId}/check-ins`;

export const getAttendance = async (
  opportunityId: string,
  view: AttendanceView,
  cursor?: string,
) =>
  (
    await api.get<AttendancePage>(listPath(opportunityId), {
      params: { view, cursor },
    })
  ).data;

export const getAttendanceCsv = async (opportunityId: string) =>
  (
    await api.get<string>(`${listPath(opportunityId)}/csv`, {
      responseType: 'text',
    })
  ).data;

export const decideClaim = (id: string, decision: 'confirm' | 'decline') =>
  api.post(`/partner/check-ins/${id}/${decision}`);
