import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import {
  askForAccess,
  checkAccess,
  type LocationAccess,
} from '@/device/location';

type Answer = (agreed: boolean) => void;

/** Asks for location in context, after a sentence of explanation. Render `sheet`. */
export function useLocationConsent() {
  const [asking, setAsking] = useState<{ answer: Answer }>();

  /** `unasked` if the member put it off. */
  async function obtainAccess(): Promise<LocationAccess> {
    const access = await checkAccess();
    if (access !== 'unasked' && access !== 'denied') return access;
    const agreed = await new Promise<boolean>((answer) =>
      setAsking({ answer }),
    );
    setAsking(undefined);
    return agreed ? askForAccess() : 'unasked';
  }

  const sheet = (
    <Sheet
      open={asking !== undefined}
      title="Use your location?"
      onClose={() => asking?.answer(false)}
    >
      <Text color="secondary">
        It shows what is near you and checks you in when you arrive. We only
        look while the app is open, and nobody else sees where you are.
      </Text>
      <Stack gap="xs">
        <Button label="Continue" onPress={() => asking?.answer(true)} />
        <Button
          label="Not now"
          variant="quiet"
          onPress={() => asking?.answer(false)}
        />
      </Stack>
    </Sheet>
  );

  return { obtainAccess, sheet };
}
