import type { LedgerEntry, LedgerReason } from '@yvo/contract';
import { router } from 'expo-router';
import { Row } from '@/components/ui/Row';
import type { IconName } from '@/constants/icons';
import type { Accent } from '@/constants/tokens';
import { formatNumber, formatSigned } from '@/lib/format';

const REASONS: Record<
  LedgerReason,
  { name: string; icon: IconName; accent: Accent }
> = {
  checkin: { name: 'Check-in', icon: 'arrow-down-left', accent: 'green' },
  redemption: { name: 'Redeemed', icon: 'arrow-up-right', accent: 'red' },
  refund: { name: 'Refund', icon: 'rotate-ccw', accent: 'blue' },
  milestone: { name: 'Milestone bonus', icon: 'award', accent: 'gold' },
};

export function LedgerRow({ entry }: { entry: LedgerEntry }) {
  const { name, ...tile } = REASONS[entry.reason];
  return (
    <Row
      {...tile}
      title={entry.title}
      subtitle={`${name}, balance ${formatNumber(entry.balanceAfter)}`}
      value={formatSigned(entry.delta)}
      valueColor={entry.delta < 0 ? 'red' : 'green'}
      onPress={() => router.push(entry.target)}
    />
  );
}
