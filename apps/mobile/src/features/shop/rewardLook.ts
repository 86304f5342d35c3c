import { foldText } from '@yvo/rules';
import type { IconName } from '@/constants/icons';
import type { Accent } from '@/constants/tokens';

export interface RewardLook {
  icon: IconName;
  accent: Accent;
}

const LOOKS: [words: string, icon: IconName, accent: Accent][] = [
  ['drink|chocolate|coffee|tea|smoothie|juice|cafe', 'coffee', 'amber'],
  ['pizza|pie|cake|cookie|pastry|lunch|meal|snack', 'pie-chart', 'red'],
  ['cinema|film|movie|theatre|theater', 'film', 'blue'],
  ['book|comic|notebook|library', 'book', 'gold'],
  ['climb|climbing|gym|skate|skating|sport', 'trending-up', 'green'],
  ['swim|swimming|pool|water|bottle', 'droplet', 'blue'],
  ['music|concert|gig|studio|headphone', 'music', 'red'],
  ['bus|train|transit|travel|ride', 'navigation', 'green'],
  ['bike|cycle|bicycle|repair', 'tool', 'green'],
  ['game|gaming|arcade|bowling', 'target', 'red'],
  ['art|paint|sketch|sketchbook|museum|gallery', 'pen-tool', 'gold'],
  ['haircut|barber', 'scissors', 'blue'],
  ['shirt|hoodie|bag|cap', 'shopping-bag', 'gold'],
];

const PATTERNS = LOOKS.map(([words, icon, accent]) => ({
  pattern: new RegExp(`\\b(${words})s?\\b`),
  look: { icon, accent },
}));

const GIFT: RewardLook = { icon: 'gift', accent: 'amber' };

/** What stands in for a reward's picture, going by its title. */
export function rewardLook(title: string): RewardLook {
  const words = foldText(title);
  return PATTERNS.find(({ pattern }) => pattern.test(words))?.look ?? GIFT;
}
