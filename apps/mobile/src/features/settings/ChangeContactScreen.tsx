import { useState } from 'react';
import { sendContactCode } from '@/api/account';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { CodeScreen } from '@/features/account/CodeScreen';
import { ContactField, useContactForm } from '@/features/account/ContactForm';
import { saveContact } from '@/features/account/saveAccount';
import { useServerInfo } from '@/features/account/useServerInfo';
import { goBack } from '@/lib/goBack';
import { useMe } from '@/stores/mirror';

export function ChangeContactScreen() {
  const me = useMe();
  const server = useServerInfo();
  const [sentTo, setSentTo] = useState<string | null>(null);
  const form = useContactForm(async ({ contact }) => {
    await sendContactCode({ contact });
    setSentTo(contact);
  });

  if (sentTo !== null)
    return (
      <CodeScreen
        contact={sentTo}
        demo={Boolean(server?.demo)}
        verify={async (code) => {
          await saveContact({ contact: sentTo, code });
          toast.success('Saved. Use it next time you sign in.');
          goBack();
        }}
        resend={() => sendContactCode({ contact: sentTo })}
        onBack={() => setSentTo(null)}
      />
    );

  return (
    <Screen
      title="Email or phone"
      footer={
        <Button label="Send code" busy={form.busy} onPress={form.submit} />
      }
    >
      <Text variant="large" color="secondary">
        You sign in with <Text color="text">{me?.contact}</Text>. To change
        that, enter the new one.
      </Text>
      <ContactField form={form} server={server} />
    </Screen>
  );
}
