import { links, type Person } from '@yvo/contract';
import { router, useIsFocused } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Scanner } from '@/device/Scanner';
import { readFriendCode } from './friendCode';
import { HandleResult } from './HandleResult';
import { PersonSheet } from './PersonSheet';
import { SocialGate } from './SocialOff';

export function ScanFriendScreen() {
  const [scanned, setScanned] = useState<string>();
  const [chosen, setChosen] = useState<Person>();
  const focused = useIsFocused();

  function outcome() {
    if (scanned === undefined)
      return (
        <Text color="secondary" center>
          Ask your friend to open Friends and tap My code.
        </Text>
      );
    const handle = readFriendCode(scanned);
    return handle ? (
      <HandleResult handle={handle} onOptions={setChosen} />
    ) : (
      <Notice
        accent="red"
        message="That isn't a friend code. Ask your friend to open Friends and tap My code."
      />
    );
  }

  return (
    <SocialGate title="Scan a code">
      <Screen
        title="Scan a code"
        footer={
          <Button
            variant="secondary"
            label="Type a handle instead"
            onPress={() => router.dismissTo(links.friends)}
          />
        }
      >
        {focused && (
          <Scanner onScan={setScanned} paused={chosen !== undefined} />
        )}
        {outcome()}
        {chosen && (
          <PersonSheet person={chosen} onClose={() => setChosen(undefined)} />
        )}
      </Screen>
    </SocialGate>
  );
}
