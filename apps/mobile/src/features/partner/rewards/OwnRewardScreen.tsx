import type { OwnReward } from '@yvo/contract';
import { ownRewards, setRewardPaused } from '@/api/partner';
import { Group } from '@/components/ui/Group';
import { LinkRow } from '@/components/ui/LinkRow';
import { Row } from '@/components/ui/Row';
import { paths } from '@/features/staff/paths';
import { RemoteScreen } from '@/features/staff/RemoteScreen';
import { useRecord } from '@/features/staff/useRecord';
import { useAction } from '@/lib/useAction';
import { OwnRecord } from '../OwnRecord';
import { isLive, isTakenDown } from '../standing';
import { RestockRow } from './RestockRow';

const PAUSE = {
  icon: 'pause',
  title: 'Pause',
  subtitle: 'Hides it from the shop. Codes already issued still work.',
} as const;
const RESUME = {
  icon: 'play',
  title: 'Resume',
  subtitle: 'Puts it back in the shop',
} as const;

export function OwnRewardScreen() {
  const remote = useRecord(ownRewards.read);
  const toggle = useAction(({ id, status }: OwnReward) =>
    setRewardPaused(id, status === 'live').then(remote.reload),
  );
  return (
    <RemoteScreen title="Reward" remote={remote}>
      {(reward) => (
        <OwnRecord
          reload={remote.reload}
          shown={{
            kind: 'reward',
            id: reward.id,
            content: reward,
            stock: reward.stock,
          }}
          standing={reward}
        >
          <Group>
            {!isTakenDown(reward) && (
              <LinkRow
                to={paths.editReward(reward.id)}
                icon="edit-2"
                title="Edit"
              />
            )}
            {!isTakenDown(reward) && (
              <RestockRow reward={reward} reload={remote.reload} />
            )}
            {(isLive(reward) || isTakenDown(reward)) && (
              <LinkRow
                to={paths.redemptions(reward.id)}
                icon="list"
                accent="blue"
                title="Redemptions"
              />
            )}
            {isLive(reward) && (
              <Row
                {...(reward.status === 'live' ? PAUSE : RESUME)}
                accent="grey"
                onPress={() => toggle.run(reward)}
              />
            )}
          </Group>
        </OwnRecord>
      )}
    </RemoteScreen>
  );
}
