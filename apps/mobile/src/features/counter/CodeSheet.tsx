import type { CounterRedemption } from '@yvo/contract';
import { cancelFields, MINUTE_MS } from '@yvo/rules';
import { useState } from 'react';
import { ApiFailure } from '@/api/client';
import { cancelCode, lookUpCode, verifyCode, type Desk } from '@/api/counter';
import { Button } from '@/components/ui/Button';
import { KeyValue } from '@/components/ui/KeyValue';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { haptics } from '@/device/haptics';
import { Receipt } from '@/features/redemption/Receipt';
import { plural } from '@/lib/format';
import { useAction } from '@/lib/useAction';
import { useForm } from '@/lib/useForm';
import { useNow } from '@/stores/clock';
import { verdictOn } from './verdict';

interface Props {
  desk: Desk;
  found: CounterRedemption;
  onClose: () => void;
}

/** The preview of a code, then what became of it. */
export function CodeSheet({ desk, found, onClose }: Props) {
  const [redemption, setRedemption] = useState(found);
  const [cancelling, setCancelling] = useState(false);
  const [failure, setFailure] = useState<string>();
  const now = useNow(MINUTE_MS);
  const { code, status, rewardTitle, rewardDescription, member, cost } =
    redemption;

  // A 409 means that it is closed already: by a colleague, or by our own try whose reply was lost.
  async function show(change: Promise<CounterRedemption>) {
    setFailure(undefined);
    const closed = await change.catch((error: unknown) => {
      if (error instanceof ApiFailure && error.status === 409)
        return lookUpCode(desk, code);
      throw error;
    });
    (closed.closedByYou ? haptics.success : haptics.error)();
    setRedemption(closed);
  }

  const confirm = useAction(() => show(verifyCode(code)), setFailure);
  const cancel = useForm(cancelFields, { code, reason: '' }, (request) =>
    show(cancelCode(desk, request)),
  );
  const busy = confirm.busy || cancel.busy;
  const problem = cancelling ? cancel.failure : failure;

  return (
    <Sheet open title={rewardTitle} locked={busy} onClose={onClose}>
      <Stack aria-live="polite">
        <Notice {...verdictOn(redemption, found.status === 'issued', now)} />
      </Stack>
      {status === 'issued' && !cancelling && (
        <Text color="secondary">{rewardDescription}</Text>
      )}
      <Receipt redemption={redemption}>
        <KeyValue
          label="For"
          value={
            member
              ? `${member.displayName} (@${member.handle})`
              : 'A deleted account'
          }
        />
        <KeyValue label="Code" value={code} />
        {desk === 'moderation' && (
          <KeyValue label="Partner" value={redemption.partnerName} />
        )}
      </Receipt>
      {status === 'issued' && problem ? (
        <Notice accent="red" message={problem} />
      ) : null}
      {status !== 'issued' ? (
        <Button label="Next code" onPress={onClose} />
      ) : cancelling ? (
        <Stack gap="sm">
          <TextField
            {...cancel.text('reason')}
            label="Reason (optional)"
            hint="The member will read this."
          />
          <Button
            label={`Refund ${plural(cost, 'chip')}`}
            variant="danger"
            busy={cancel.busy}
            onPress={cancel.submit}
          />
          <Button
            label="Keep the code"
            variant="quiet"
            disabled={busy}
            onPress={() => setCancelling(false)}
          />
        </Stack>
      ) : (
        <Stack gap="sm">
          {desk === 'partner' && (
            <Button
              label="Confirm and hand over"
              variant="success"
              icon="check"
              busy={confirm.busy}
              onPress={confirm.run}
            />
          )}
          <Button
            label="Cancel and refund"
            variant="danger"
            disabled={busy}
            onPress={() => setCancelling(true)}
          />
          <Button
            label="Not now"
            variant="quiet"
            disabled={busy}
            onPress={onClose}
          />
        </Stack>
      )}
    </Sheet>
  );
}
