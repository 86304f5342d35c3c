import type { FeedEvent } from '@yvo/contract';
import { MINUTE_MS } from '@yvo/rules';
import type { ComponentProps } from 'react';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { List } from '@/components/ui/List';
import { phaseOf, takesInterest } from '@/features/opportunity/standing';
import { useNow } from '@/stores/clock';
import { useOpportunities } from '@/stores/opportunities';
import { useOutboxItems } from '@/stores/outbox';
import { selectMyInterests, selectRows, type FeedRow } from './selectors';
import { StoryRow } from './StoryRow';

type Props = Omit<
  ComponentProps<typeof List<FeedRow>>,
  'data' | 'renderItem' | 'keyExtractor'
> & {
  events: readonly FeedEvent[];
};

const keyOf = (row: FeedRow) => row.key;
const KEEP_PLACE = { disabled: false };

/** Rows of one type have the same parts, so recycling one mounts nothing. */
function typeOf(row: FeedRow, nowMs: number) {
  if (row.type === 'day') return 'day';
  const { event } = row.item;
  if (event.type !== 'interested') return event.type;
  return takesInterest(phaseOf(event.opportunity, nowMs))
    ? 'joinable'
    : 'closed';
}

/** Events as folded rows under day headings. */
export function StoryList({ events, ...list }: Props) {
  const nowMs = useNow(MINUTE_MS);
  const mine = selectMyInterests(useOpportunities(), useOutboxItems());
  return (
    <List
      {...list}
      data={selectRows(events, nowMs)}
      keyExtractor={keyOf}
      getItemType={(row) => typeOf(row, nowMs)}
      maintainVisibleContentPosition={KEEP_PLACE}
      renderItem={({ item: row }) =>
        row.type === 'day' ? (
          <GroupLabel spaced>{row.label}</GroupLabel>
        ) : (
          <StoryRow
            story={row.item}
            nowMs={nowMs}
            mine={mine.has(row.item.event.refId)}
          />
        )
      }
    />
  );
}
