import { redemptionCodeField } from '@yvo/rules';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Desk } from '@/api/counter';
import { Button } from '@/components/ui/Button';
import { FieldMessage } from '@/components/ui/FieldFrame';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { toast } from '@/components/ui/toast';
import { typeScale } from '@/constants/tokens';
import { useAction } from '@/lib/useAction';
import { CodeSheet } from './CodeSheet';
import { useLookUp } from './useLookUp';

interface Props {
  desk: Desk;
  title: string;
  /** What stands above the typed entry. */
  children: (scanner: {
    onScan: (text: string) => unknown;
    paused: boolean;
  }) => ReactNode;
}

export function CodeDesk({ desk, title, children }: Props) {
  const { form, find, found, next } = useLookUp(desk);
  const scan = useAction(async (text: string) => {
    const reading = redemptionCodeField.read(text);
    if ('error' in reading)
      return toast.error("That QR code isn't a reward code.");
    // If the look-up fails, the code is there to try again.
    form.set('code', reading.value);
    await find({ code: reading.value });
  });
  const busy = form.busy || scan.busy;

  return (
    <Screen
      title={title}
      footer={
        <>
          <FieldMessage error={form.failure} />
          <Button
            label="Look up"
            icon="search"
            busy={busy}
            onPress={form.submit}
          />
        </>
      }
    >
      {children({ onScan: scan.run, paused: busy || found !== undefined })}
      <TextField
        {...form.text('code')}
        label="Reward code"
        hint="Six letters and numbers, under the QR code."
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        onSubmitEditing={form.submit}
        style={styles.code}
      />
      {found && (
        <CodeSheet key={found.id} desk={desk} found={found} onClose={next} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { ...typeScale.code, textAlign: 'center' },
});
