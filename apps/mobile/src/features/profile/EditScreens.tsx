import type { Me } from '@yvo/contract';
import type { ComponentType } from 'react';
import { Button } from '@/components/ui/Button';
import { FieldFrame, FieldMessage } from '@/components/ui/FieldFrame';
import { LeaveGuard } from '@/components/ui/LeaveGuard';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { saveProfile } from '@/features/account/saveAccount';
import { goBack } from '@/lib/goBack';
import { useMe } from '@/stores/mirror';
import { HomeAreaFields } from './HomeAreaFields';
import { InterestTiles } from './InterestTiles';
import { HandleField, NameField } from './ProfileFields';
import { useProfileForm, type ProfilePartProps } from './useProfileForm';

interface EditorProps {
  me: Me;
  title: string;
  Part: ComponentType<ProfilePartProps>;
}

function Editor({ me, title, Part }: EditorProps) {
  const form = useProfileForm(me, async (profile) => {
    await saveProfile(profile);
    toast.success('Saved.');
    goBack();
  });
  return (
    <Screen
      title={title}
      footer={
        <>
          <FieldMessage error={form.failure ?? form.errors.birthYear} />
          <Button label="Save" busy={form.busy} onPress={form.submit} />
        </>
      }
    >
      <Part form={form} />
      <LeaveGuard when={form.dirty} />
    </Screen>
  );
}

function AboutFields({ form }: ProfilePartProps) {
  return (
    <>
      <NameField form={form} />
      <HandleField form={form} />
      <FieldFrame label="Interests">
        <InterestTiles form={form} />
      </FieldFrame>
      <FieldFrame label="Birth year" hint="Only a moderator can change this.">
        <Text variant="large">{form.values.birthYear}</Text>
      </FieldFrame>
    </>
  );
}

export function EditProfileScreen() {
  const me = useMe();
  return me && <Editor me={me} title="Edit profile" Part={AboutFields} />;
}

export function HomeAreaScreen() {
  const me = useMe();
  return me && <Editor me={me} title="Home area" Part={HomeAreaFields} />;
}
