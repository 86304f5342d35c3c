import { links } from '@yvo/contract';
import { router } from 'expo-router';
import { Row } from '@/components/ui/Row';
import { formatSigned } from '@/lib/format';
import { describeUnpaid } from './checkInStatus';
import type { KnownCheckIn } from './knownCheckIns';

export function PendingCheckInRow({ checkIn }: { checkIn: KnownCheckIn }) {
  const refused = checkIn.status === 'rejected';
  return (
    <Row
      icon={refused ? 'x-circle' : 'clock'}
      accent={refused ? 'red' : 'grey'}
      title={checkIn.opportunityTitle}
      subtitle={describeUnpaid(checkIn)}
      value={refused ? 'Not counted' : formatSigned(checkIn.chipValue)}
      valueColor="muted"
      onPress={() => router.push(links.checkIn(checkIn.id))}
    />
  );
}
