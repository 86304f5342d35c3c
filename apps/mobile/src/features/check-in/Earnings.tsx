import { links, type Award } from '@yvo/contract';
import { router } from 'expo-router';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { plural } from '@/lib/format';
import { useCollection, useMe } from '@/stores/mirror';
import { rewardToMention } from './rewardInReach';

interface Props {
  award: Award;
  /** Whether the mirror's balance includes the award yet. */
  banked: boolean;
  /** Called before a row opens another screen. */
  onLeave?: () => void;
}

/** What else a check-in brought: the streak, milestones and a reward to aim at. */
export function Earnings({ award, banked, onLeave }: Props) {
  const me = useMe();
  const rewards = useCollection('rewards');
  const [progress] = useCollection('progress');
  const { streakWeeks, milestones } = award;
  const earned = milestones.reduce(
    (sum, { chipBonus }) => sum + chipBonus,
    award.chips,
  );
  const reward = me && rewardToMention(rewards, me, earned);
  const isBest =
    streakWeeks > 1 && progress && streakWeeks >= progress.longestStreakWeeks;
  if (streakWeeks === 0 && milestones.length === 0 && !banked) return null;
  const open = (path: string) => () => {
    onLeave?.();
    router.navigate(path);
  };
  return (
    <Group>
      {streakWeeks > 0 && (
        <Row
          icon="zap"
          title={`${streakWeeks}-week streak`}
          subtitle={
            isBest
              ? 'Your longest so far'
              : 'Check in every week to keep it going'
          }
        />
      )}
      {milestones.map(({ id, pathwayId, title, chipBonus }) => (
        <Row
          key={id}
          onPress={open(links.pathway(pathwayId))}
          icon="award"
          accent="gold"
          title={`${title} complete`}
          subtitle={
            chipBonus > 0
              ? `Milestone bonus, +${plural(chipBonus, 'chip')}`
              : 'Milestone reached'
          }
        />
      ))}
      {banked && me && (
        <Row
          onPress={open(reward ? links.reward(reward.id) : links.chips)}
          icon="gift"
          accent="gold"
          title={
            !reward
              ? 'My chips'
              : reward.cost <= me.balance
                ? `${reward.title} is in reach`
                : `${plural(reward.cost - me.balance, 'chip')} to ${reward.title}`
          }
          subtitle={`Balance ${plural(me.balance, 'chip')}`}
        />
      )}
    </Group>
  );
}
