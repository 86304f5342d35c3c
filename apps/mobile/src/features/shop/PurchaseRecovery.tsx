import { links } from '@yvo/contract';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { toast } from '@/components/ui/toast';
import { useForeground, useOnline } from '@/stores/connection';
import { settle, useUnsettledPurchase, type Purchase } from './purchase';

const ASK_EVERY_MS = 10_000;

export async function settleAndTell(purchase: Purchase): Promise<void> {
  const outcome = await settle(purchase);
  if (outcome === 'bought')
    toast.info(`${purchase.title} went through`, {
      description: 'You were charged once. Your code is in My rewards.',
      onPress: () => router.navigate(links.redemption(purchase.id)),
    });
  if (outcome === 'not_bought')
    toast.info(`${purchase.title} didn't go through`, {
      description: 'No chips were spent.',
    });
}

/** Wherever the member is in the app, finds out what became of a purchase that got no reply. */
export function PurchaseRecovery() {
  const purchase = useUnsettledPurchase();
  const online = useOnline();
  const foreground = useForeground();
  useEffect(() => {
    if (!purchase || !online || !foreground) return;
    const ask = () => void settleAndTell(purchase);
    ask();
    const timer = setInterval(ask, ASK_EVERY_MS);
    return () => clearInterval(timer);
  }, [purchase, online, foreground]);
  return null;
}
