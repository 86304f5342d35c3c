import { router } from 'expo-router';
import { readSummary } from '@/api/moderation';
import { Group } from '@/components/ui/Group';
import { LinkRow } from '@/components/ui/LinkRow';
import { Row, type RowContentProps } from '@/components/ui/Row';
import { paths } from '@/features/staff/paths';
import { RemoteScreen } from '@/features/staff/RemoteScreen';
import { formatNumber } from '@/lib/format';
import { useRemote } from '@/lib/useRemote';

function WaitingRow({
  to,
  count,
  ...content
}: RowContentProps & { to: string; count: number }) {
  return (
    <Row
      {...content}
      value={count > 0 ? formatNumber(count) : undefined}
      valueColor="amber"
      onPress={() => router.navigate(to)}
    />
  );
}

export function ModerationScreen() {
  return (
    <RemoteScreen
      title="Moderator mode"
      remote={useRemote('summary', readSummary)}
    >
      {({ queue, reports, flags }) => (
        <>
          <Group label="Waiting for you">
            <WaitingRow
              to={paths.queue}
              count={queue}
              icon="inbox"
              title="Queue"
              subtitle="New listings and changes"
            />
            <WaitingRow
              to={paths.reports}
              count={reports}
              icon="flag"
              accent="red"
              title="Reports"
              subtitle="About opportunities and members"
            />
            <WaitingRow
              to={paths.flags}
              count={flags}
              icon="map-pin"
              accent="red"
              title="Flagged check-ins"
              subtitle="Too far apart for the time between"
            />
          </Group>
          <Group label="People">
            <LinkRow
              to={paths.partners}
              icon="briefcase"
              accent="gold"
              title="Partners"
              subtitle="Create, verify and invite staff"
            />
            <LinkRow
              to={paths.members}
              icon="users"
              accent="blue"
              title="Members"
              subtitle="Suspend, restore, correct a birth year"
            />
            <LinkRow
              to={paths.refund}
              icon="rotate-ccw"
              accent="green"
              title="Refund a code"
              subtitle="When a partner won't honour it"
            />
          </Group>
          <Group label="History">
            <LinkRow
              to={paths.decisions}
              icon="list"
              accent="grey"
              title="Decision log"
              subtitle="Who decided what, and when"
            />
          </Group>
        </>
      )}
    </RemoteScreen>
  );
}
