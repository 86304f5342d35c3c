export const REPORT_STATUSES = ['open', 'closed'] as const;
export type ReportStatus = (typeof REPORT_STATUSES)[number];

/** `POST /reports`: about an opportunity or a member, never both. */
export interface ReportInput {
  opportunityId?: string;
  userId?: string;
  text: string;
}
