import type { FieldErrors } from '@yvo/rules';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { LeaveGuard } from '@/components/ui/LeaveGuard';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

interface Props {
  title: string;
  /** Editing something that members already see. */
  live?: boolean;
  saveLabel: string;
  form: {
    errors: FieldErrors;
    failure: string | null;
    busy: boolean;
    dirty: boolean;
    submit(): unknown;
  };
  children: ReactNode;
}

export function FormScreen({ title, live, saveLabel, form, children }: Props) {
  // The field itself may be off screen.
  const wrong =
    Object.keys(form.errors).length > 0
      ? 'Not saved. Fix what is marked in red.'
      : null;
  const problem = form.failure ?? wrong;
  return (
    <Screen
      title={title}
      footer={
        <>
          {problem ? (
            <Text role="alert" color="red" center>
              {problem}
            </Text>
          ) : null}
          <Button label={saveLabel} busy={form.busy} onPress={form.submit} />
        </>
      }
    >
      {live && (
        <Notice
          accent="blue"
          message="Members keep seeing the current version until a moderator approves your change."
        />
      )}
      {children}
      <LeaveGuard when={form.dirty} />
    </Screen>
  );
}
