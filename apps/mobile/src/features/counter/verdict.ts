import type { CounterRedemption } from '@yvo/contract';
import type { IconName } from '@/constants/icons';
import type { Accent } from '@/constants/tokens';
import { statusTime } from '@/features/redemption/status';
import { formatMoment, plural } from '@/lib/format';

interface Verdict {
  title: string;
  message: string;
  accent: Accent;
  icon: IconName;
}

/** Whether to hand the reward over. A code that this person confirmed on an earlier look-up is used like any other. */
export function verdictOn(
  redemption: CounterRedemption,
  wasUnused: boolean,
  now: number,
): Verdict {
  const { status, closedByYou, cost } = redemption;
  if (status === 'issued')
    return {
      title: 'Ready to use',
      message: 'This code has not been used.',
      accent: 'green',
      icon: 'gift',
    };
  const used = status === 'fulfilled';
  if (wasUnused && closedByYou)
    return used
      ? {
          title: 'Confirmed',
          message: 'Hand over the reward. The code is now used.',
          accent: 'green',
          icon: 'check-circle',
        }
      : {
          title: 'Cancelled',
          message: `The member got ${plural(cost, 'chip')} back, and the reward is in stock again.`,
          accent: 'blue',
          icon: 'rotate-ccw',
        };
  const when = formatMoment(statusTime(redemption), now);
  return {
    title: used ? 'Already used' : 'Already cancelled',
    message: `${used ? 'Confirmed' : 'Refunded'}${closedByYou ? ' by you' : ''}: ${when}. Don't hand over ${used ? 'another' : 'the reward'}.`,
    accent: 'red',
    icon: 'x-circle',
  };
}
