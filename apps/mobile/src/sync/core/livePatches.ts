import type { SwipeDirection, SwipeState } from '@yvo/contract';
import type { Stores } from '@/stores/core/createStores';
import type { MirrorName } from '@/stores/core/held';
import { isSwipeItem, overlaySwipes } from '@/stores/core/overlaySwipes';
import { applySwipes } from './applySwipes';
import type { Puller } from './puller';
import type { OnLive } from './source';
import type { Timing } from './timing';

interface LiveParts {
  stores: Stores;
  onLive: OnLive;
  patch: Puller['patch'];
  hint(names: readonly MirrorName[]): void;
  timing: Timing;
}

/** Turns the socket's events into patches of the mirror, or into hints to pull. */
export function createLivePatches(parts: LiveParts) {
  const { stores, onLive, patch, hint, timing } = parts;
  const { mirror, outbox } = stores;
  const pending = () => outbox.store.getState().items;
  const holds = (id: string) =>
    mirror.rows('opportunities').some((row) => row.id === id);

  /** Opportunities just swiped here, with what the socket last said of each. */
  const echoes = new Map<
    string,
    { heard?: SwipeDirection | null; timer: ReturnType<typeof setTimeout> }
  >();

  // The echo of our own swipe can arrive after its undo, and would flick the card back.
  // So it is only compared, later: a difference then means that another device swiped too.
  function expectEcho(id: string, heard = echoes.get(id)?.heard) {
    clearTimeout(echoes.get(id)?.timer);
    const timer = setTimeout(() => {
      echoes.delete(id);
      const shown = overlaySwipes(mirror.rows('opportunities'), pending());
      const mine = shown.find((row) => row.id === id)?.mySwipe;
      if (heard !== undefined && heard !== mine) hint(['opportunities']);
    }, timing.echoMs);
    echoes.set(id, { heard, timer });
  }

  const mayBeEcho = ({ opportunityId }: SwipeState) =>
    echoes.has(opportunityId) ||
    pending().some(
      (item) => isSwipeItem(item) && item.opportunityId === opportunityId,
    );

  // The server's count may already include a read that still lies over the mirror.
  function setUnread(unreadCount: number) {
    if (pending().some((item) => item.kind === 'read')) return hint(['inbox']);
    patch('inbox', (rows) =>
      rows[0]?.unreadCount === unreadCount ? rows : [{ unreadCount }],
    );
  }

  onLive('changed', ({ collections }) => hint(collections));

  onLive('swiped', ({ states }) => {
    const news: SwipeState[] = [];
    for (const state of states) {
      if (mayBeEcho(state)) expectEcho(state.opportunityId, state.mySwipe);
      else if (holds(state.opportunityId)) news.push(state);
      else hint(['opportunities']);
    }
    if (news.length > 0) patch('opportunities', applySwipes(news));
  });

  onLive('opportunityChanged', ({ opportunityId }) => {
    if (holds(opportunityId)) hint(['opportunities']);
  });

  onLive('stock', ({ rewardId, stock }) =>
    patch('rewards', (rows) =>
      rows.map((row) =>
        row.id === rewardId && row.stock !== stock ? { ...row, stock } : row,
      ),
    ),
  );

  onLive('notification', ({ notification, unreadCount }) => {
    patch('notifications', (rows) =>
      rows.some((row) => row.id === notification.id)
        ? rows
        : [notification, ...rows],
    );
    setUnread(unreadCount);
  });

  onLive('unread', ({ unreadCount }) => {
    setUnread(unreadCount);
    hint(['notifications', 'inbox']);
  });

  return {
    expectEcho,
    isIdle: () => echoes.size === 0,
    reset() {
      for (const { timer } of echoes.values()) clearTimeout(timer);
      echoes.clear();
    },
  };
}
