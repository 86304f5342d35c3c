import type { ReportInput } from '@yvo/contract';
import { api } from './client';

export const sendReport = (report: ReportInput) => api.post('/reports', report);
