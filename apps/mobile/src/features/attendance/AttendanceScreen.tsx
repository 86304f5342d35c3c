import type { AttendancePage, AttendanceView } from '@yvo/contract';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { getAttendance, getAttendanceCsv } from '@/api/attendance';
import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RemoteList } from '@/features/staff/RemoteList';
import { formatDate, formatNumber } from '@/lib/format';
import { shareCsv } from '@/lib/shareCsv';
import { useAction } from '@/lib/useAction';
import { useRemotePages } from '@/lib/useRemotePages';
import { AttendeeRow } from './AttendeeRow';

const VIEWS = [
  { value: 'all', label: 'All' },
  { value: 'waiting', label: 'To confirm' },
  { value: 'flagged', label: 'Flagged' },
] as const;

const EMPTY = {
  all: {
    icon: 'users',
    title: 'No check-ins yet',
    message: 'Members show here as they check in.',
  },
  waiting: {
    icon: 'check',
    title: 'Nothing to confirm',
    message: 'When a member says "I was there", it shows here.',
  },
  flagged: {
    icon: 'flag',
    title: 'Nothing flagged',
    message: 'Check-ins that imply impossible travel show here.',
  },
} as const;

export function AttendanceScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const [view, setView] = useState<AttendanceView>('all');
  const [summary, setSummary] =
    useState<Pick<AttendancePage, 'opportunity' | 'counts'>>();
  const pages = useRemotePages(`${id}:${view}`, async (cursor) => {
    const page = await getAttendance(id, view, cursor);
    setSummary(page);
    return page;
  });
  const exporting = useAction(async () =>
    shareCsv('check-ins', await getAttendanceCsv(id)),
  );
  return (
    <Screen
      title="Check-ins"
      scroll={false}
      actions={
        <IconButton
          icon="download"
          label="Export as CSV"
          disabled={exporting.busy}
          onPress={exporting.run}
        />
      }
    >
      <SegmentedTabs tabs={VIEWS} value={view} onChange={setView} />
      <RemoteList
        pages={pages}
        header={summary && <Summary {...summary} />}
        empty={EMPTY[view]}
      >
        {(attendee) => (
          <AttendeeRow
            attendee={attendee}
            timeZone={summary?.opportunity.timeZone}
            onDecided={pages.reload}
          />
        )}
      </RemoteList>
    </Screen>
  );
}

function Summary({
  opportunity,
  counts,
}: Pick<AttendancePage, 'opportunity' | 'counts'>) {
  return (
    <Card>
      <Text
        strong
        center
      >{`${opportunity.title}, ${formatDate(opportunity.startAt, opportunity.timeZone)}`}</Text>
      <Inline>
        <Figure value={formatNumber(counts.accepted)} label="Checked in" />
        <Figure
          value={formatNumber(counts.waiting)}
          label="To confirm"
          color={counts.waiting > 0 ? 'amber' : undefined}
        />
        <Figure
          value={formatNumber(counts.flagged)}
          label="Flagged"
          color={counts.flagged > 0 ? 'red' : undefined}
        />
      </Inline>
    </Card>
  );
}
