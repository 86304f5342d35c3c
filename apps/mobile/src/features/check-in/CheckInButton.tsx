import { links, type Opportunity } from '@yvo/contract';
import { checkInWindow } from '@yvo/rules';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import { Inline, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { askForAccess, useLocationAccess } from '@/device/location';
import { formatMoment } from '@/lib/format';
import { useNow } from '@/stores/clock';
import { describeUnpaid } from './checkInStatus';
import { bestAttempts, standsAsCheckedIn } from './knownCheckIns';
import {
  isAccessProblem,
  LOCATION_PROBLEMS,
  settingsButton,
} from './locationProblems';
import { previewCheckIn, WINDOW_TICK_MS } from './nearby';
import { useCheckInFlow } from './useCheckInFlow';
import { useIsDemo } from './useIsDemo';
import { useKnownCheckIns } from './usePendingCheckIns';
import { useViewer } from './useViewer';

type Flow = ReturnType<typeof useCheckInFlow>;

/** All of check-in for one opportunity, to pin at the foot of its screen. */
export function CheckInButton({ opportunity }: { opportunity: Opportunity }) {
  const flow = useCheckInFlow();
  return (
    <>
      {opportunity.status === 'published' && (
        <Controls opportunity={opportunity} flow={flow} />
      )}
      {flow.overlay}
    </>
  );
}

function Controls({
  opportunity,
  flow,
}: {
  opportunity: Opportunity;
  flow: Flow;
}) {
  const time = useNow(WINDOW_TICK_MS);
  const viewer = useViewer();
  const access = useLocationAccess();
  const isDemo = useIsDemo();
  const attempt = bestAttempts(useKnownCheckIns()).get(opportunity.id);
  const [claiming, setClaiming] = useState(false);

  const made = attempt && standsAsCheckedIn(attempt) ? attempt : undefined;
  if (made || opportunity.checkedIn)
    return (
      <Button
        label={
          opportunity.checkedIn || made?.status === 'accepted'
            ? "You're checked in"
            : 'Check-in pending sync'
        }
        variant="secondary"
        icon={made?.status === 'pending' ? 'clock' : 'check-circle'}
        onPress={() => router.push(made ? links.checkIn(made.id) : links.chips)}
      />
    );
  if (viewer.partnerId === opportunity.partnerId)
    return <Hint>{"Staff can't check in to their own events."}</Hint>;

  const { opensAt, closesAt } = checkInWindow(opportunity);
  const ended = time > closesAt;
  const open = time >= opensAt && !ended;
  const problem = !ended && isAccessProblem(access) ? access : undefined;
  const canClaim =
    (ended || problem) &&
    attempt?.status !== 'pending' &&
    previewCheckIn(opportunity, viewer, null, time) === null;
  return (
    <Stack gap="sm">
      {problem && (
        <Notice
          icon="map-pin"
          {...LOCATION_PROBLEMS[problem]}
          action={{ ...settingsButton(problem), variant: 'secondary' }}
        />
      )}
      {attempt && (
        <Hint>
          {attempt.rejectCode
            ? `Not counted. ${describeUnpaid(attempt)}`
            : `"I was there": ${describeUnpaid(attempt).toLowerCase()}.`}
        </Hint>
      )}
      {time < opensAt && (
        <Hint>{`Check-in opens ${formatMoment(opensAt, time, opportunity.timeZone)}.`}</Hint>
      )}
      {ended && !attempt && (
        <Hint>
          {canClaim
            ? "This has ended. Went, but couldn't check in?"
            : 'This has ended.'}
        </Hint>
      )}
      <Inline wrap>
        {canClaim && (
          <Button
            label="I was there"
            variant={ended ? 'primary' : 'secondary'}
            onPress={() => setClaiming(true)}
            style={styles.grow}
          />
        )}
        {!ended && (
          <Button
            label="Check in"
            disabled={!open || problem !== undefined}
            onPress={() => flow.checkIn(opportunity)}
            style={styles.grow}
          />
        )}
      </Inline>
      {problem === 'denied' && (
        <Button
          small
          label="Allow location"
          variant="quiet"
          onPress={askForAccess}
        />
      )}
      {isDemo && open && (
        <Button
          small
          label="Demo: Pretend I'm there"
          variant="quiet"
          icon="navigation"
          onPress={() => flow.pretend(opportunity)}
        />
      )}
      <ConfirmDialog
        open={claiming}
        title="Were you there?"
        message={`We'll ask the staff of ${opportunity.partner.name}. They'll see your name and handle, and you get your chips when they confirm.`}
        confirmLabel="Ask staff to confirm"
        onConfirm={() => flow.claim(opportunity)}
        onClose={() => setClaiming(false)}
      />
    </Stack>
  );
}

function Hint({ children }: { children: string }) {
  return (
    <Text variant="small" color="secondary" center>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1, minWidth: '47%' } });
