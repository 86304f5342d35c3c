import type { Opportunity, RejectCode } from '@yvo/contract';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Overlay, OverlayLeaving } from '@/components/ui/Overlay';
import { Spinner } from '@/components/ui/Spinner';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCramped } from '@/components/ui/useCramped';
import { haptics } from '@/device/haptics';
import type { Fix } from '@/device/location';
import { useNow } from '@/stores/clock';
import { useOpportunity } from '@/stores/opportunities';
import { useSyncResult } from '@/stores/outbox';
import { CheckInResult } from './CheckInResult';
import type { KnownCheckIn } from './knownCheckIns';
import {
  isAccessProblem,
  LOCATION_PROBLEMS,
  settingsButton,
  type LocationProblem,
} from './locationProblems';
import { previewCheckIn, WINDOW_TICK_MS } from './nearby';
import { explainRefusal } from './refusals';
import { ResultFrame } from './ResultFrame';
import { useKnownCheckIns } from './usePendingCheckIns';
import { useViewer } from './useViewer';

type Trouble =
  | { stage: 'lost'; problem: LocationProblem }
  | { stage: 'refused'; fix: Fix | null; code: RejectCode };
type Sent = { stage: 'sent'; fix: Fix | null; checkIn: KnownCheckIn };

export type Attempt = { opportunity: Opportunity } & (
  { stage: 'locating' } | Trouble | Sent
);

interface Props<Stage = Attempt> {
  attempt: Attempt & Stage;
  onRetry: (opportunity: Opportunity) => unknown;
  onClaim: (opportunity: Opportunity) => unknown;
  onClose: () => void;
}

const DIALOG = {
  role: 'dialog',
  'aria-modal': true,
  'aria-label': 'Check-in',
} as const;

export function AttemptOverlay({
  ahead,
  ...props
}: Props & { ahead: boolean }) {
  return (
    <Overlay ahead={ahead} onDismiss={props.onClose}>
      <OverlayLeaving.Consumer>
        {(leaving) =>
          !leaving && (
            <View {...(!ahead && DIALOG)} style={styles.fill}>
              <AttemptView {...props} />
            </View>
          )
        }
      </OverlayLeaving.Consumer>
    </Overlay>
  );
}

function AttemptView({ attempt, ...actions }: Props) {
  if (attempt.stage === 'sent')
    return <SentView attempt={attempt} {...actions} />;
  if (attempt.stage !== 'locating')
    return <TroubleView attempt={attempt} {...actions} />;
  return (
    <ResultFrame
      accent="amber"
      emblem={() => <Spinner />}
      title="Finding you"
      message="This can take a few seconds, and longer indoors."
      footer={
        <Button label="Cancel" variant="secondary" onPress={actions.onClose} />
      }
      onClose={actions.onClose}
    />
  );
}

function SentView({ attempt, ...actions }: Props<Sent>) {
  const { id } = attempt.checkIn;
  const result = useSyncResult(id);
  const checkIn =
    useKnownCheckIns().find((known) => known.id === id) ?? attempt.checkIn;
  if (result?.rejectCode && attempt.fix)
    return (
      <TroubleView
        attempt={{ ...attempt, stage: 'refused', code: result.rejectCode }}
        {...actions}
      />
    );
  return (
    <CheckInResult
      live
      checkIn={checkIn}
      result={result}
      onClose={actions.onClose}
    />
  );
}

function TroubleView({ attempt, onRetry, onClaim, onClose }: Props<Trouble>) {
  const opportunity =
    useOpportunity(attempt.opportunity.id) ?? attempt.opportunity;
  const time = useNow(WINDOW_TICK_MS);
  const viewer = useViewer();
  const claimWaiting = useKnownCheckIns().some(
    (known) =>
      known.opportunityId === opportunity.id && known.status === 'pending',
  );
  useEffect(() => haptics.error(), []);

  const lost = attempt.stage === 'lost';
  const { title, message, canRetry } = lost
    ? { ...LOCATION_PROBLEMS[attempt.problem], canRetry: true }
    : explainRefusal(attempt.code, opportunity, attempt.fix, time);
  const staffCanHelp =
    lost || attempt.code === 'too_far' || attempt.code === 'outside_window';
  const canClaim =
    staffCanHelp &&
    !claimWaiting &&
    previewCheckIn(opportunity, viewer, null, time) === null;
  const settings =
    lost && isAccessProblem(attempt.problem) && settingsButton(attempt.problem);
  const cramped = useCramped();
  const claim = canClaim && (
    <Stack gap="sm">
      <Text variant="small" color="muted" center>
        Really here? Staff can confirm it for you.
      </Text>
      <Button
        label="I was there"
        variant="secondary"
        onPress={() => onClaim(opportunity)}
      />
    </Stack>
  );
  const accent = !lost && attempt.code === 'duplicate' ? 'green' : 'red';
  return (
    <ResultFrame
      accent={accent}
      emblem={(size) => (
        <IconTile
          round
          icon={lost ? 'crosshair' : ICONS[attempt.code]}
          accent={accent}
          size={size}
        />
      )}
      title={title}
      message={message}
      onClose={onClose}
      footer={
        <>
          {!cramped && claim}
          {settings ? (
            <Button
              {...settings}
              onPress={() => {
                onClose();
                return settings.onPress();
              }}
            />
          ) : canRetry ? (
            <Button label="Try again" onPress={() => onRetry(opportunity)} />
          ) : (
            <Button label="Done" onPress={onClose} />
          )}
        </>
      }
    >
      {cramped && claim}
    </ResultFrame>
  );
}

const ICONS = {
  cancelled: 'x',
  duplicate: 'check',
  outside_window: 'clock',
  too_far: 'map-pin',
  not_allowed: 'slash',
  invalid: 'alert-circle',
} as const;

const styles = StyleSheet.create({ fill: { flex: 1 } });
