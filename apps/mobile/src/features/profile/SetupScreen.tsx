import type { Me, ProfileInput } from '@yvo/contract';
import { useState, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import { suggestHandle } from '@/api/account';
import { Button } from '@/components/ui/Button';
import { FieldMessage } from '@/components/ui/FieldFrame';
import { Question } from '@/components/ui/Question';
import { Screen } from '@/components/ui/Screen';
import { colors, radii, space } from '@/constants/tokens';
import { announce } from '@/device/announce';
import { saveProfile } from '@/features/account/saveAccount';
import { useBackKey } from '@/features/account/useBackKey';
import { failureFields } from '@/lib/failure';
import { useAction } from '@/lib/useAction';
import { signOut } from '@/sync/account';
import { HomeAreaFields } from './HomeAreaFields';
import { InterestTiles } from './InterestTiles';
import { BirthYearField, HandleField, NameField } from './ProfileFields';
import { useProfileForm, type ProfilePartProps } from './useProfileForm';

interface Step {
  field: keyof ProfileInput;
  title: string;
  why: string;
  Part: ComponentType<ProfilePartProps>;
}

const STEPS: [Step, ...Step[]] = [
  {
    field: 'displayName',
    title: 'What should we call you?',
    why: 'Your friends see this name, and so do staff when you check in.',
    Part: NameField,
  },
  {
    field: 'handle',
    title: 'Pick a handle',
    why: 'Only someone who knows your whole handle can ask to be your friend.',
    Part: HandleField,
  },
  {
    field: 'birthYear',
    title: 'What year were you born?',
    why: 'It helps us keep you safe. Other members never see it.',
    Part: BirthYearField,
  },
  {
    field: 'homeLat',
    title: 'Where should we look?',
    why: 'Choose your town. We never ask for your address.',
    Part: HomeAreaFields,
  },
  {
    field: 'interestTags',
    title: 'What are you into?',
    why: "Pick as many as you like. We'll show you those first.",
    Part: InterestTiles,
  },
];

export function SetupScreen({ me }: { me: Me }) {
  const [index, setIndex] = useState(0);
  const { field, title, why, Part } = STEPS[index] ?? STEPS[0];
  const last = index === STEPS.length - 1;

  function goTo(next: number) {
    setIndex(next);
    announce(`Step ${next + 1} of ${STEPS.length}`);
  }

  const form = useProfileForm(me, (profile) =>
    saveProfile(profile).catch((failure: unknown) => {
      const refused = failureFields(failure);
      const step = STEPS.findIndex((each) => each.field in refused);
      if (step >= 0) goTo(step);
      throw failure;
    }),
  );

  const forward = useAction(async () => {
    if (last) return form.submit();
    if (!form.check(field)) return;
    // With no suggestion the member simply types their own.
    if (field === 'displayName' && form.values.handle === '')
      form.set(
        'handle',
        await suggestHandle(form.values.displayName).catch(() => ''),
      );
    goTo(index + 1);
  });

  const back = index > 0 ? () => goTo(index - 1) : null;
  useBackKey(back);

  return (
    <Screen
      key={field}
      middle={<StepBars done={index + 1} />}
      onLeave={back ?? (() => void signOut())}
      footer={
        <>
          <FieldMessage error={last ? form.failure : null} />
          <Button
            label={last ? 'Finish' : 'Next'}
            busy={forward.busy}
            onPress={forward.run}
          />
        </>
      }
    >
      <Question title={title} why={why} />
      <Part form={form} onEnter={forward.run} />
    </Screen>
  );
}

function StepBars({ done }: { done: number }) {
  return (
    <View
      accessible
      role="img"
      aria-label={`Step ${done} of ${STEPS.length}`}
      style={styles.bars}
    >
      {STEPS.map(({ field }, index) => (
        <View key={field} style={[styles.bar, index < done && styles.done]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', gap: 6, paddingHorizontal: space.sm },
  bar: {
    flex: 1,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.lineStrong,
  },
  done: { backgroundColor: colors.amber },
});
