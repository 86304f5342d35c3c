import type { Redemption, RedemptionStatus } from '@yvo/contract';
import type { IconName } from '@/constants/icons';
import type { Accent } from '@/constants/tokens';

export const STATUS_LOOKS: Record<
  RedemptionStatus,
  { label: string; accent: Accent; icon: IconName }
> = {
  issued: { label: 'Ready to use', accent: 'green', icon: 'gift' },
  fulfilled: { label: 'Used', accent: 'gold', icon: 'check' },
  cancelled: { label: 'Refunded', accent: 'blue', icon: 'rotate-ccw' },
};

/** When it last changed. */
export const statusTime = ({
  createdAt,
  fulfilledAt,
  cancelledAt,
}: Redemption) => fulfilledAt ?? cancelledAt ?? createdAt;

/** A screen reader would try to say the code as a word. */
export const spellOut = (code: string) => [...code].join(' ');
