import type { Attendee } from '@yvo/contract';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { decideClaim } from '@/api/attendance';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Inline } from '@/components/ui/Stack';
import { toast } from '@/components/ui/toast';
import { formatClock } from '@/lib/format';
import { useAction } from '@/lib/useAction';

interface Props {
  attendee: Attendee;
  timeZone: string | undefined;
  onDecided: () => Promise<unknown>;
}

export function AttendeeRow({ attendee, timeZone, onDecided }: Props) {
  const { id, displayName, handle, status, method, flagged } = attendee;
  const [declining, setDeclining] = useState(false);
  // Also after a failure, since a colleague may have answered first.
  const decide = (decision: 'confirm' | 'decline') =>
    decideClaim(id, decision).finally(onDecided);
  const confirm = useAction(async () => {
    await decide('confirm');
    toast.success(`${displayName} is checked in.`);
  });
  const waiting = status === 'pending';
  const how = waiting
    ? 'says "I was there"'
    : method === 'staff'
      ? 'confirmed by staff'
      : `${formatClock(attendee.capturedAt, timeZone)} by location${flagged ? ', too soon to or from another check-in' : ''}`;
  return (
    <>
      <Row
        left={<Avatar person={{ id: handle, displayName }} />}
        title={displayName}
        subtitle={`@${handle}, ${how}`}
        right={flagged && <Pill label="Flagged" accent="red" />}
      />
      {waiting && (
        <Inline>
          <Button
            small
            variant="danger"
            label="Decline"
            spokenLabel={`Decline ${displayName}`}
            disabled={confirm.busy}
            onPress={() => setDeclining(true)}
            style={styles.grow}
          />
          <Button
            small
            variant="success"
            label="Confirm"
            spokenLabel={`Confirm ${displayName}`}
            busy={confirm.busy}
            onPress={confirm.run}
            style={styles.grow}
          />
        </Inline>
      )}
      <ConfirmDialog
        danger
        open={declining}
        title={`Decline ${displayName}?`}
        message="They'll be told that staff couldn't confirm they were there, and get no chips."
        confirmLabel="Decline"
        onConfirm={() => decide('decline')}
        onClose={() => setDeclining(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ grow: { flex: 1 } });
