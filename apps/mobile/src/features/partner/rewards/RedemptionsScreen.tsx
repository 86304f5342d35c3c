import { MINUTE_MS } from '@yvo/rules';
import { useLocalSearchParams } from 'expo-router';
import { listRewardRedemptions } from '@/api/partner';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { STATUS_LOOKS } from '@/features/redemption/status';
import { nameOf } from '@/features/staff/nameOf';
import { RemoteList } from '@/features/staff/RemoteList';
import { formatMoment, plural } from '@/lib/format';
import { useRemotePages } from '@/lib/useRemotePages';
import { useNow } from '@/stores/clock';

export function RedemptionsScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const pages = useRemotePages(id, (cursor) =>
    listRewardRedemptions(id, cursor),
  );
  const now = useNow(MINUTE_MS);
  return (
    <Screen title="Redemptions" scroll={false}>
      <RemoteList
        pages={pages}
        empty={{
          icon: 'gift',
          title: 'None yet',
          message: 'Each time a member redeems this reward, it shows here.',
        }}
      >
        {({ member, cost, status, createdAt }) => (
          <Row
            title={nameOf(member)}
            subtitle={`${formatMoment(createdAt, now)} · ${plural(cost, 'chip')}`}
            right={<Pill {...STATUS_LOOKS[status]} />}
          />
        )}
      </RemoteList>
    </Screen>
  );
}
