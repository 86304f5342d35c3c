import type { Decision, DecisionAction } from '@yvo/contract';
import { MINUTE_MS } from '@yvo/rules';
import { listDecisions } from '@/api/moderation';
import { Divider } from '@/components/ui/Divider';
import { Screen } from '@/components/ui/Screen';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { nameOf } from '@/features/staff/nameOf';
import { RemoteList } from '@/features/staff/RemoteList';
import { formatMoment } from '@/lib/format';
import { useRemotePages } from '@/lib/useRemotePages';
import { useNow } from '@/stores/clock';

const ACTION_NAMES: Record<DecisionAction, string> = {
  approved: 'Approved',
  rejected: 'Rejected',
  lapsed: 'Lapsed unread',
  opportunity_cancelled: 'Cancelled',
  opportunity_taken_down: 'Taken down',
  reward_taken_down: 'Reward taken down',
  pathway_taken_down: 'Pathway taken down',
  reward_restocked: 'Restocked',
  reward_paused: 'Paused',
  reward_resumed: 'Resumed',
  code_fulfilled: 'Reward handed over',
  code_cancelled: 'Code refunded',
  attendance_confirmed: 'Attendance confirmed',
  attendance_declined: 'Attendance declined',
  report_closed: 'Report closed',
  flag_closed: 'Flag closed',
  member_suspended: 'Suspended',
  member_restored: 'Restored',
  birth_year_corrected: 'Birth year corrected',
  partner_created: 'Partner created',
  partner_verified: 'Partner verified',
  partner_unverified: 'Verification removed',
  staff_invited: 'Staff invited',
  staff_removed: 'Staff removed',
  moderator_granted: 'Made a moderator',
};

function actorOf({ action, actorId, actor }: Decision): string {
  if (actorId) return nameOf(actor, 'A former account');
  return action === 'moderator_granted' ? 'The operator' : 'Automatic';
}

export function DecisionsScreen() {
  const pages = useRemotePages('decisions', listDecisions);
  const now = useNow(MINUTE_MS);
  return (
    <Screen title="Decision log" scroll={false}>
      <RemoteList
        spaced
        pages={pages}
        empty={{
          icon: 'list',
          title: 'Nothing yet',
          message: 'Every decision by staff and moderators shows here.',
        }}
      >
        {(decision) => (
          <Stack gap="lg">
            <Stack gap="xs">
              <Text strong>
                {[ACTION_NAMES[decision.action], decision.title]
                  .filter(Boolean)
                  .join(': ')}
              </Text>
              {decision.member && (
                <Text color="secondary">{nameOf(decision.member)}</Text>
              )}
              {decision.note ? (
                <Text color="secondary">{decision.note}</Text>
              ) : null}
              <Text variant="small" color="muted">
                {actorOf(decision)} · {formatMoment(decision.createdAt, now)}
              </Text>
            </Stack>
            <Divider />
          </Stack>
        )}
      </RemoteList>
    </Screen>
  );
}
