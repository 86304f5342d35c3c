import {
  type CollectionName,
  LIMITS,
  type SyncItem,
  type SyncKind,
  type SyncReply,
  type SyncResult,
} from '@yvo/contract';
import type { AxiosInstance } from 'axios';
import { ApiFailure } from '@/api/failure';
import type { Stores } from '@/stores/core/createStores';
import { isSwipeItem } from '@/stores/core/overlaySwipes';
import { applySwipes } from './applySwipes';
import type { Puller } from './puller';

// The stack is topped up after this many swipes.
const SWIPES_PER_TOP_UP = 25;

const EARNINGS = ['me', 'ledger', 'pathways', 'progress'] as const;

/** What must be pulled before the mirror shows an item's effect. */
const AFFECTED: Record<SyncKind, readonly CollectionName[]> = {
  swipe: ['opportunities'],
  unswipe: ['opportunities'],
  claim: ['checkIns'],
  checkin: [
    ...EARNINGS,
    'checkIns',
    'opportunities',
    'impact',
    'serviceRecord',
  ],
  task: EARNINGS,
  read: ['notifications', 'inbox'],
};

export interface Answered {
  item: SyncItem;
  result: SyncResult;
}

const isUnsendable = (error: unknown) =>
  error instanceof ApiFailure && (error.status === 400 || error.status === 413);

/** Sends the outbox, oldest first. Its requests must not overlap with each other or with a pull. */
export function createPusher(
  api: AxiosInstance,
  { outbox, mirror, clock }: Stores,
  puller: Puller,
  onAnswer: (answered: Answered) => void,
) {
  let swipesSinceTopUp = 0;

  /** A batch refused as a whole is halved until the item at fault stands alone, so that it holds up no other. */
  async function send(
    items: SyncItem[],
    signal: AbortSignal,
  ): Promise<SyncResult[]> {
    try {
      const { data } = await api.post<SyncReply>(
        '/sync',
        { items },
        { signal },
      );
      clock.observe(data.serverTime);
      return data.results;
    } catch (error) {
      if (!isUnsendable(error)) throw error;
      return items.length > 1
        ? send(items.slice(0, items.length / 2), signal)
        : items.map(({ id }) => ({
            id,
            status: 'rejected',
            rejectCode: 'invalid',
          }));
    }
  }

  /** Sends one batch, and names the collections to pull. */
  return async function push(signal: AbortSignal): Promise<CollectionName[]> {
    const items = outbox.unanswered().slice(0, LIMITS.syncItems);
    const results = await send(items, signal);
    if (signal.aborted) throw new Error('The push was called off.');
    const resultOf = new Map(results.map((result) => [result.id, result]));
    const answers = items.flatMap((item) => {
      const result = resultOf.get(item.id);
      return result ? [{ item, result }] : [];
    });
    if (answers.length === 0) throw new Error('The reply answered no item.');

    const states = answers.flatMap(({ result }) => result.swipe ?? []);
    const held = new Set(mirror.rows('opportunities').map((row) => row.id));
    const shownByPatch = ({ result: { status, swipe } }: Answered) =>
      status === 'accepted' && !!swipe && held.has(swipe.opportunityId);

    if (states.length > 0) puller.patch('opportunities', applySwipes(states));
    outbox.recordResults(answers.map(({ result }) => result));
    outbox.settle(
      answers
        .filter((one) => shownByPatch(one) || one.result.status === 'rejected')
        .map(({ item }) => item.id),
    );
    answers.forEach(onAnswer);

    const stale = answers
      .filter((one) => !shownByPatch(one))
      .flatMap(({ item }) => AFFECTED[item.kind] ?? []);
    swipesSinceTopUp += answers.filter(({ item }) => isSwipeItem(item)).length;
    if (swipesSinceTopUp >= SWIPES_PER_TOP_UP) {
      swipesSinceTopUp = 0;
      stale.push('opportunities');
    }
    return stale;
  };
}

export type Push = ReturnType<typeof createPusher>;
