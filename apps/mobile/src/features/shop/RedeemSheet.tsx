import type { Me, Reward } from '@yvo/contract';
import { redeemRefusal, type RedeemRefusal } from '@yvo/rules';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Headline } from '@/components/ui/Headline';
import { KeyValue } from '@/components/ui/KeyValue';
import { Notice } from '@/components/ui/Notice';
import { PartnerName } from '@/components/ui/PartnerName';
import { Sheet } from '@/components/ui/Sheet';
import { Inline, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCramped } from '@/components/ui/useCramped';
import { useSetGoal } from '@/features/chips/goal';
import { formatNumber, formatSigned, plural } from '@/lib/format';
import { useOnline } from '@/stores/connection';
import { useCollection } from '@/stores/mirror';
import { useUnsettledPurchase } from './purchase';
import { RewardTile } from './RewardTile';
import { UnsettledNotice } from './UnsettledNotice';
import { useCheckout } from './useCheckout';

interface Props {
  reward: Reward;
  me: Me;
  onBought: (redemptionId: string) => void;
  /** The reward may have changed. */
  onRefused: () => unknown;
  onClose: () => void;
}

function obstacleText(refusal: RedeemRefusal | null, online: boolean) {
  if (!online) return 'Connect to redeem';
  if (refusal?.code === 'sold_out') return 'Sold out';
  return refusal?.message.replace(/\.$/, '');
}

export function RedeemSheet({
  reward,
  me,
  onBought,
  onRefused,
  onClose,
}: Props) {
  const online = useOnline();
  const cramped = useCramped();
  const unsettled = useUnsettledPurchase();
  const checkout = useCheckout(onBought);
  const goal = useSetGoal();
  const [firstCost] = useState(reward.cost);
  const unused = useCollection('redemptions').filter(
    (row) => row.rewardId === reward.id && row.status === 'issued',
  ).length;

  const refusal = redeemRefusal(reward, me.balance);
  // The member's own purchase can take the last one, or their last chips, before its reply arrives.
  const obstacle = checkout.busy ? undefined : obstacleText(refusal, online);
  const problem =
    checkout.failure ??
    (reward.cost !== firstCost
      ? redeemRefusal(reward, Infinity, firstCost)?.message
      : undefined);
  const canSaveUp =
    online && !checkout.busy && refusal?.code === 'insufficient_balance';
  const isGoal = me.goalRewardId === reward.id;

  return (
    <Sheet
      open
      hideTitle
      title={reward.title}
      locked={checkout.busy}
      onClose={onClose}
    >
      <Inline gap="md">
        {!cramped && (
          <RewardTile
            title={reward.title}
            imageUrl={reward.imageUrl}
            size={64}
          />
        )}
        <Stack gap="xs" grow>
          <Headline>{reward.title}</Headline>
          <PartnerName partner={reward.partner} />
        </Stack>
      </Inline>
      <Text color="secondary">{reward.description}</Text>
      <Sum balance={me.balance} reward={reward} />
      {unsettled && <UnsettledNotice purchase={unsettled} />}
      {problem && (
        <Notice accent="red" title={problem} message="No chips were spent." />
      )}
      {unused > 0 && !checkout.busy && (
        <Notice
          accent="blue"
          message={`You already have ${plural(unused, 'unused code')} for this in My rewards.`}
        />
      )}
      <Stack gap="sm">
        <Button
          label={obstacle ?? `Redeem for ${plural(reward.cost, 'chip')}`}
          icon={online ? undefined : 'wifi-off'}
          disabled={obstacle !== undefined || unsettled !== null}
          busy={checkout.busy}
          onPress={async () => (await checkout.run(reward)) || onRefused()}
        />
        {canSaveUp && (
          <Button
            label={isGoal ? 'Stop saving for this' : 'Make this my goal'}
            variant={isGoal ? 'secondary' : 'primary'}
            icon="flag"
            busy={goal.busy}
            onPress={async () =>
              (await goal.run(isGoal ? null : reward)) && onClose()
            }
          />
        )}
        <Button
          label="Not now"
          variant="quiet"
          disabled={checkout.busy}
          onPress={onClose}
        />
      </Stack>
    </Sheet>
  );
}

function Sum({
  balance,
  reward: { cost, stock },
}: {
  balance: number;
  reward: Reward;
}) {
  const left = balance - cost;
  return (
    <Stack gap="sm">
      <Card>
        <KeyValue label="Your balance" value={formatNumber(balance)} />
        <KeyValue label="Cost" value={formatSigned(-cost)} />
        <Divider />
        <KeyValue
          label={left < 0 ? 'Still to earn' : 'Left after this'}
          value={formatNumber(Math.abs(left))}
          color="amber"
        />
      </Card>
      {stock > 0 && (
        <Text variant="small" color="muted" center>
          {formatNumber(stock)} in stock
        </Text>
      )}
    </Stack>
  );
}
