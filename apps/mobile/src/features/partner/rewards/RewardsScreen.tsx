import { links } from '@yvo/contract';
import { ownRewards } from '@/api/partner';
import { paths } from '@/features/staff/paths';
import { RemoteList } from '@/features/staff/RemoteList';
import { formatNumber, plural } from '@/lib/format';
import { useRemotePages } from '@/lib/useRemotePages';
import { RecordCard } from '../RecordCard';
import { RecordListScreen } from '../RecordListScreen';

export function RewardsScreen() {
  const pages = useRemotePages('rewards', ownRewards.list);
  return (
    <RecordListScreen
      title="Rewards"
      add={{ label: 'New reward', to: paths.newReward }}
    >
      <RemoteList
        spaced
        pages={pages}
        empty={{
          icon: 'gift',
          title: 'No rewards yet',
          message: 'Tap + to offer something that members can spend chips on.',
        }}
      >
        {(reward) => (
          <RecordCard
            record={reward}
            summary={`${plural(reward.cost, 'chip')} · ${formatNumber(reward.stock)} in stock`}
            to={links.ownReward(reward.id)}
          />
        )}
      </RemoteList>
    </RecordListScreen>
  );
}
