import { useEffect, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { CODE_LENGTH, CodeBoxes } from '@/components/ui/CodeBoxes';
import { Notice } from '@/components/ui/Notice';
import { Question } from '@/components/ui/Question';
import { Screen } from '@/components/ui/Screen';
import { toast } from '@/components/ui/toast';
import { haptics } from '@/device/haptics';
import { failureFields } from '@/lib/failure';
import { useAction } from '@/lib/useAction';
import { useBackKey } from './useBackKey';

interface Props {
  contact: string;
  demo: boolean;
  verify: (code: string) => Promise<unknown>;
  resend: () => Promise<unknown>;
  onBack: () => void;
}

const RESEND_AFTER_S = 30;

/** Proves an email or phone, at sign-in and when it is changed. */
export function CodeScreen({ contact, demo, verify, resend, onBack }: Props) {
  const [code, setCode] = useState('');
  const [error, setError] = useState<string | null>(null);
  const checking = useAction(verify, (message, failure) => {
    const refusal = failureFields(failure).code;
    haptics.error();
    setError(refusal ?? message);
    // A code that never reached the server is still good, so it stays.
    if (refusal) setCode('');
  });
  useBackKey(onBack);

  function type(digits: string) {
    setCode(digits);
    setError(null);
    if (digits.length === CODE_LENGTH && digits !== code)
      void checking.run(digits);
  }

  return (
    <Screen
      onLeave={onBack}
      footer={
        <Button
          label="Continue"
          busy={checking.busy}
          disabled={code.length < CODE_LENGTH}
          onPress={() => checking.run(code)}
        />
      }
    >
      <Question
        title="Enter your code"
        why={`We sent six digits to ${contact}. They work for 10 minutes.`}
      />
      <CodeBoxes
        label="Six-digit code"
        value={code}
        error={error}
        onChange={type}
      />
      {demo && (
        <Notice
          accent="blue"
          message="This is the demo, so nothing was sent. Any six digits work."
        />
      )}
      <ResendButton resend={resend} />
    </Screen>
  );
}

function ResendButton({ resend }: Pick<Props, 'resend'>) {
  const [sentAt, setSentAt] = useState(Date.now);
  const [time, setTime] = useState(sentAt);
  const elapsed = Math.max(0, Math.floor((time - sentAt) / 1000));
  const waiting = elapsed < RESEND_AFTER_S;
  // Counted by the clock, because timers stop while the member is in their mail app.
  useEffect(() => {
    if (!waiting) return;
    const timer = setInterval(() => setTime(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [waiting]);

  const sending = useAction(() =>
    resend().then(() => {
      setSentAt(Date.now());
      toast.success('A new code is on its way.');
    }),
  );
  return (
    <Button
      variant="quiet"
      label={
        waiting
          ? `Send a new code in ${RESEND_AFTER_S - elapsed} s`
          : 'Send a new code'
      }
      disabled={waiting}
      busy={sending.busy}
      onPress={sending.run}
    />
  );
}
