import { Notice } from '@/components/ui/Notice';
import { useAction } from '@/lib/useAction';
import type { Purchase } from './purchase';
import { settleAndTell } from './PurchaseRecovery';

export function UnsettledNotice({ purchase }: { purchase: Purchase }) {
  const check = useAction(() => settleAndTell(purchase));
  return (
    <Notice
      icon="clock"
      title={`We didn't hear back about ${purchase.title}`}
      message="We'll find out as soon as you're connected. You won't be charged twice."
      action={{
        label: 'Check again',
        variant: 'secondary',
        busy: check.busy,
        onPress: check.run,
      }}
    />
  );
}
