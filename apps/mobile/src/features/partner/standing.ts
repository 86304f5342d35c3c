import type { Change, OpportunityStatus, RewardStatus } from '@yvo/contract';
import type { Accent } from '@/constants/tokens';

export type Status = OpportunityStatus | RewardStatus;

export interface Standing {
  status: Status;
  rejectReason: string | null;
  change: Change<unknown> | null;
}

export const STATUS_LOOKS: Record<Status, { label: string; accent: Accent }> = {
  draft: { label: 'Draft', accent: 'grey' },
  pending: { label: 'Pending', accent: 'amber' },
  published: { label: 'Published', accent: 'green' },
  live: { label: 'Live', accent: 'green' },
  paused: { label: 'Paused', accent: 'grey' },
  rejected: { label: 'Rejected', accent: 'red' },
  cancelled: { label: 'Cancelled', accent: 'red' },
};

export const isLive = (record?: Pick<Standing, 'status'>) =>
  record?.status === 'published' ||
  record?.status === 'live' ||
  record?.status === 'paused';

export const isTakenDown = ({ status, rejectReason }: Standing) =>
  status === 'cancelled' && rejectReason !== null;

export interface Remark {
  title: string;
  message: string;
  accent: Accent;
}

/** What vetting has to say about a record, if anything. */
export function remarkOn({
  status,
  rejectReason,
  change,
}: Standing): Remark | null {
  if (change?.state === 'waiting')
    return {
      title: 'Your change is with a moderator',
      message: 'Members see the approved version meanwhile.',
      accent: 'amber',
    };
  if (change)
    return {
      title:
        change.state === 'lapsed'
          ? 'Your change lapsed'
          : 'Your change was rejected',
      message:
        change.rejectReason ?? 'Check-in opened before a moderator read it.',
      accent: 'red',
    };
  if (rejectReason)
    return {
      title: status === 'cancelled' ? 'Taken down by a moderator' : 'Rejected',
      message: rejectReason,
      accent: 'red',
    };
  if (status === 'pending')
    return {
      title: 'With a moderator',
      message: "You'll get a notification when they decide.",
      accent: 'amber',
    };
  return null;
}

/** What the partner wrote last, where an edit starts from. */
export const latestOf = <Content>(
  record: NoInfer<Content> & { change: Change<Content> | null },
): Content => record.change?.content ?? record;
