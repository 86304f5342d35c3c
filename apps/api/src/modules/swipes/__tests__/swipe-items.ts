import type { SwipeDirection } from '@yvo/contract';

export const unswipe = (
  { id }: { id: string },
  createdAt = new Date().toISOString(),
) => ({ kind: 'unswipe', opportunityId: id, createdAt });

export const swipe = (
  opportunity: { id: string },
  direction: SwipeDirection = 'interest',
  createdAt?: string,
) => ({ ...unswipe(opportunity, createdAt), kind: 'swipe', direction });
