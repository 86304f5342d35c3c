import type { Page, PrintablePage, ServiceRecordRow } from '@yvo/contract';
import { api } from './client';

export const getServiceRecord = async (cursor: string) =>
  (
    await api.get<Page<ServiceRecordRow>>('/service-record', {
      params: { cursor },
    })
  ).data;

export const getServiceRecordCsv = async () =>
  (await api.get<string>('/service-record/csv', { responseType: 'text' })).data;

export const getServiceRecordPage = async () =>
  (await api.get<PrintablePage>('/service-record/page')).data.html;
