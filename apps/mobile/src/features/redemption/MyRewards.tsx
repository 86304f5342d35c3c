import { links, type Redemption } from '@yvo/contract';
import { compareText, MINUTE_MS } from '@yvo/rules';
import { router } from 'expo-router';
import { listRedemptions } from '@/api/shop';
import { EmptyState } from '@/components/ui/EmptyState';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { List } from '@/components/ui/List';
import { MoreRows } from '@/components/ui/MoreRows';
import { Row } from '@/components/ui/Row';
import { UntilLoaded } from '@/features/shell/UntilLoaded';
import { rewardLook } from '@/features/shop/rewardLook';
import { formatDay } from '@/lib/format';
import { useNow } from '@/stores/clock';
import { refresh } from '@/sync/pull';
import { useOlderPages } from '@/sync/useOlderPages';
import { STATUS_LOOKS, statusTime } from './status';

const section = (label: string, rows: Redemption[]) =>
  rows.length > 0
    ? [label, ...rows.sort((a, b) => compareText(b.createdAt, a.createdAt))]
    : [];

export function MyRewards({ onBrowse }: { onBrowse: () => void }) {
  const pages = useOlderPages('redemptions', listRedemptions);
  const now = useNow(MINUTE_MS);
  return (
    <List
      data={[
        ...section(
          STATUS_LOOKS.issued.label,
          pages.rows.filter(({ status }) => status === 'issued'),
        ),
        ...section(
          'Earlier',
          pages.rows.filter(({ status }) => status !== 'issued'),
        ),
      ]}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      getItemType={(row) => typeof row}
      renderItem={({ item: row }) =>
        typeof row === 'string' ? (
          <GroupLabel spaced>{row}</GroupLabel>
        ) : (
          <RedemptionRow redemption={row} now={now} />
        )
      }
      empty={
        <UntilLoaded name="redemptions">
          <EmptyState
            icon="gift"
            title="No rewards yet"
            message="When you redeem a reward, its code waits for you here."
            action={{ label: 'See rewards', onPress: onBrowse }}
          />
        </UntilLoaded>
      }
      onRefresh={() => refresh('redemptions')}
      onEndReached={pages.loadMore}
      ListFooterComponent={<MoreRows pages={pages} />}
    />
  );
}

function RedemptionRow({
  redemption,
  now,
}: {
  redemption: Redemption;
  now: number;
}) {
  const { id, rewardTitle, partnerName, status } = redemption;
  const { icon, accent } = rewardLook(rewardTitle);
  const ready = status === 'issued';
  return (
    <Row
      icon={icon}
      accent={ready ? accent : 'grey'}
      title={rewardTitle}
      subtitle={`${partnerName}, ${formatDay(statusTime(redemption), now)}`}
      value={ready ? 'Show code' : STATUS_LOOKS[status].label}
      valueColor={ready ? 'amber' : 'muted'}
      onPress={() => router.push(links.redemption(id))}
    />
  );
}
