import type {
  DiscoverFilter,
  Opportunity,
  SwipeDirection,
} from '@yvo/contract';
import { MINUTE_MS } from '@yvo/rules';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { announce } from '@/device/announce';
import { saveSwipe } from '@/features/opportunity/setInterest';
import { phaseOf } from '@/features/opportunity/standing';
import { now } from '@/stores/clock';
import { readCollection } from '@/stores/mirror';
import { readOpportunities, watchOpportunities } from '@/stores/opportunities';
import { readSaved, save, type SavedValue } from '@/stores/saved';
import { isSwipeable, selectStack } from './selectors';

interface Swiped {
  id: string;
  direction: SwipeDirection;
}

const UNDO_DEPTH = 20;
const CARDS_MOUNTED = 3;
const CARDS_WAITING_AT_LEAST = 2;
const START_CHECK_MS = 5000;

const HISTORY: SavedValue<Swiped[]> = { key: 'swipeHistory', initial: [] };
const HAS_SWIPED: SavedValue<boolean> = { key: 'hasSwiped', initial: false };

// Losing these costs an undo or shows the hint again, which is not worth an error.
const remember = <Value>(saved: SavedValue<Value>, value: Value) =>
  void save(saved, value).catch(() => undefined);

export interface DealtCard {
  opportunity: Opportunity;
  /** 0 on top. */
  depth: number;
  /** The way that it is flying out. */
  leaving?: SwipeDirection;
  /** The side that it comes back from. */
  returning?: SwipeDirection;
}

export interface Hand {
  /** From the top down, with those in flight first. */
  cards: DealtCard[];
  canUndo: boolean;
  teaching: boolean;
  minute: number;
}

/**
 * Decides which cards are on the table. It lives outside React so that, while a finger is down,
 * new data neither changes the cards nor causes a render. Cards once dealt keep their order.
 */
export function createDealer(filter: DiscoverFilter) {
  const hand = createStore<Hand>(() => ({
    cards: [],
    canUndo: false,
    teaching: false,
    minute: 0,
  }));
  const leaving = new Map<string, SwipeDirection>();
  const returning = new Map<string, SwipeDirection>();
  /** What was decided here, until the outbox has stored it and the rows show it. */
  const unsaved = new Map<string, { direction: SwipeDirection | null }>();
  let waiting: string[] = [];
  let question = '';
  let heldId: string | undefined;

  function currentRows() {
    const rows = readOpportunities();
    if (unsaved.size === 0) return rows;
    return rows.map((row) => {
      const decision = unsaved.get(row.id);
      return decision ? { ...row, mySwipe: decision.direction } : row;
    });
  }

  const rowOf = (id: string | undefined, rows = currentRows()) =>
    rows.find((row) => row.id === id);

  /** Skips swipes that were changed elsewhere, and cards that have started or been cancelled. */
  const lastUndoable = (rows = currentRows()) =>
    readSaved(HISTORY).find(({ id, direction }) => {
      const row = rowOf(id, rows);
      return row?.mySwipe === direction && phaseOf(row, now()) === 'upcoming';
    });

  function refill(rows: readonly Opportunity[]) {
    const [me] = readCollection('me');
    const asked = JSON.stringify([
      filter,
      me?.interestTags,
      me?.homeLat,
      me?.homeLng,
      me?.radiusKm,
    ]);
    if (asked !== question) waiting = [];
    question = asked;

    // Mounting a card is the costly render, so it waits for the one in flight to land.
    const wanted = Math.max(
      CARDS_MOUNTED - leaving.size,
      CARDS_WAITING_AT_LEAST,
    );
    waiting = waiting.filter((id) => {
      const row = rowOf(id, rows);
      return row && isSwipeable(row, now());
    });
    if (waiting.length >= wanted) return;
    const next = selectStack(rows, me, filter, now())
      .map(({ id }) => id)
      .filter((id) => !waiting.includes(id) && !leaving.has(id));
    waiting = [...waiting, ...next].slice(0, wanted);
  }

  function deal() {
    if (heldId) return;
    const rows = currentRows();
    refill(rows);
    const before = hand.getState();
    const place = (id: string, at: Omit<DealtCard, 'opportunity'>) => {
      const known = before.cards.find((card) => card.opportunity.id === id);
      const row = rowOf(id, readOpportunities());
      if (!row) {
        leaving.delete(id);
        return [];
      }
      // A card in flight is not drawn again when its swipe is saved.
      const opportunity = at.leaving && known ? known.opportunity : row;
      const card = { ...at, opportunity };
      return known && shallow(known, card) ? known : card;
    };
    const cards = [
      ...[...leaving].flatMap(([id, way]) =>
        place(id, { depth: 0, leaving: way }),
      ),
      ...waiting
        .slice(0, CARDS_MOUNTED)
        .flatMap((id, depth) =>
          place(id, { depth, returning: returning.get(id) }),
        ),
    ];
    for (const id of returning.keys())
      if (id !== waiting[0]) returning.delete(id);
    const next = {
      cards: shallow(before.cards, cards) ? before.cards : cards,
      canUndo: lastUndoable(rows) !== undefined,
      teaching: !readSaved(HAS_SWIPED),
      minute: now() - (now() % MINUTE_MS),
    };
    if (!shallow(before, next)) hand.setState(next);
  }

  function bringBack({ id, direction }: Swiped) {
    leaving.delete(id);
    returning.set(id, direction);
    waiting = [id, ...waiting.filter((other) => other !== id)];
  }

  async function decide(
    id: string,
    direction: SwipeDirection | null,
    onFailure: () => void,
  ) {
    const decision = { direction };
    unsaved.set(id, decision);
    deal();
    const saved = await saveSwipe(id, direction);
    if (unsaved.get(id) === decision) unsaved.delete(id);
    if (!saved) onFailure();
    deal();
  }

  function swipe(id: string, direction: SwipeDirection) {
    if (heldId === id) heldId = undefined;
    if (leaving.has(id)) return;
    leaving.set(id, direction);
    waiting = waiting.filter((other) => other !== id);
    const earlier = readSaved(HISTORY).filter((entry) => entry.id !== id);
    remember(HISTORY, [{ id, direction }, ...earlier].slice(0, UNDO_DEPTH));
    if (!readSaved(HAS_SWIPED)) remember(HAS_SWIPED, true);
    void decide(id, direction, () => bringBack({ id, direction }));

    const result =
      direction === 'interest' ? 'Added to your calendar' : 'Passed';
    const next = rowOf(waiting[0]);
    announce(
      `${result}: ${rowOf(id)?.title ?? ''}. ${next ? `Next: ${next.title}.` : 'No more cards.'}`,
    );
  }

  // An empty first hand would show as "nothing nearby" for a frame.
  deal();

  return {
    hand,
    swipe,

    /** Follows the mirror and the clock until the returned function is called. */
    follow(wanted: DiscoverFilter) {
      filter = wanted;
      deal();
      const stopWatching = watchOpportunities(deal);
      const timer = setInterval(deal, START_CHECK_MS);
      return () => {
        stopWatching();
        clearInterval(timer);
      };
    },

    /** For buttons and keys, which rest while a finger holds the card. */
    swipeTop(direction: SwipeDirection) {
      const [top] = waiting;
      if (top && !heldId) swipe(top, direction);
    },

    undo() {
      const last = lastUndoable();
      if (!last || heldId) return;
      bringBack(last);
      // Its entry stays in the history, where it no longer matches its row, so a failed undo can be tried again.
      void decide(last.id, null, () => returning.delete(last.id));
      announce(`Undone. ${rowOf(last.id)?.title} is back on top.`);
    },

    hold(id: string) {
      if (id === waiting[0]) heldId = id;
    },

    release(id: string) {
      if (heldId === id) heldId = undefined;
      deal();
    },

    letGo() {
      heldId = undefined;
    },

    landed(id: string) {
      leaving.delete(id);
      deal();
    },
  };
}

export type Dealer = ReturnType<typeof createDealer>;
