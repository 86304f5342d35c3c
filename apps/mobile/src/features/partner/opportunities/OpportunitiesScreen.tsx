import {
  links,
  type OwnOpportunitiesQuery,
  type OwnOpportunity,
} from '@yvo/contract';
import { MINUTE_MS } from '@yvo/rules';
import { useState } from 'react';
import { ownOpportunities } from '@/api/partner';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { paths } from '@/features/staff/paths';
import { RemoteList } from '@/features/staff/RemoteList';
import { formatVenueTime } from '@/lib/format';
import { useRemotePages } from '@/lib/useRemotePages';
import { useNow } from '@/stores/clock';
import { RecordCard } from '../RecordCard';
import { RecordListScreen } from '../RecordListScreen';

const SHELVES: Record<string, OwnOpportunitiesQuery> = {
  Upcoming: { ended: false },
  Published: { status: 'published', ended: false },
  Pending: { status: 'pending' },
  Draft: { status: 'draft' },
  Rejected: { status: 'rejected' },
  Cancelled: { status: 'cancelled' },
  Past: { status: 'published', ended: true },
};
const CHOICES = Object.keys(SHELVES).map((label) => ({ label, value: label }));

const summaryOf = (opportunity: OwnOpportunity, now: number) =>
  formatVenueTime(opportunity, now) +
  (opportunity.status === 'published'
    ? ` · ${opportunity.interestCount} interested`
    : '');

export function OpportunitiesScreen() {
  const [shelf, setShelf] = useState('Upcoming');
  const pages = useRemotePages(shelf, (cursor) =>
    ownOpportunities.list(cursor, SHELVES[shelf]),
  );
  const now = useNow(MINUTE_MS);
  return (
    <RecordListScreen
      title="Opportunities"
      add={{ label: 'New opportunity', to: paths.newOpportunity }}
    >
      <RemoteList
        spaced
        pages={pages}
        header={
          <ChoiceChips
            label="Show"
            choices={CHOICES}
            value={shelf}
            onChange={setShelf}
          />
        }
        empty={{
          icon: 'calendar',
          title: 'Nothing here',
          message:
            'Tap + to write an opportunity, or look under another heading.',
        }}
      >
        {(opportunity) => (
          <RecordCard
            record={opportunity}
            summary={summaryOf(opportunity, now)}
            to={links.ownOpportunity(opportunity.id)}
          />
        )}
      </RemoteList>
    </RecordListScreen>
  );
}
