import { TextField } from '@/components/ui/TextField';
import type { ProfilePartProps } from './useProfileForm';

const asStep = (onEnter?: () => void) =>
  onEnter && {
    autoFocus: true,
    enterKeyHint: 'next' as const,
    onSubmitEditing: onEnter,
  };

export function NameField({ form, onEnter }: ProfilePartProps) {
  return (
    <TextField
      {...form.text('displayName')}
      {...asStep(onEnter)}
      label="Name"
      hint="A first name or a nickname is enough."
      autoCapitalize="words"
      autoComplete="given-name"
      autoCorrect={false}
    />
  );
}

export function HandleField({ form, onEnter }: ProfilePartProps) {
  return (
    <TextField
      {...form.text('handle')}
      {...asStep(onEnter)}
      label="Handle"
      hint="3 to 20 letters, numbers or _. Make it hard for a stranger to guess."
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
    />
  );
}

export function BirthYearField({ form, onEnter }: ProfilePartProps) {
  return (
    <TextField
      {...form.text('birthYear')}
      {...asStep(onEnter)}
      label="Birth year"
      hint="Check it twice. Only a moderator can change it later."
      placeholder="YYYY"
      inputMode="numeric"
      autoComplete="off"
    />
  );
}
