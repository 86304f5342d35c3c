import { StyleSheet } from 'react-native';
import type { IconName } from '@/constants/icons';
import { colors, radii, space, tint } from '@/constants/tokens';
import { Icon } from './Icon';
import { Inline } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface GroupProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  choices: readonly Choice<Value>[];
}

/** Pick one. */
export function ChoiceChips<Value>({
  label,
  choices,
  value,
  onChange,
}: GroupProps<Value> & {
  value: NoInfer<Value> | undefined;
  onChange: (value: Value) => void;
}) {
  return (
    <Inline wrap role="radiogroup" aria-label={label}>
      {choices.map((choice) => (
        <ChoiceChip
          key={choice.label}
          role="radio"
          label={choice.label}
          icon={choice.icon}
          chosen={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </Inline>
  );
}

export const toggled = <Value,>(values: readonly Value[], value: Value) =>
  values.includes(value)
    ? values.filter((other) => other !== value)
    : [...values, value];

/** Pick any number. They keep the order in which they were picked. */
export function MultiChoiceChips<Value>({
  label,
  choices,
  values,
  onChange,
}: GroupProps<Value> & {
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}) {
  return (
    <Inline wrap role="group" aria-label={label}>
      {choices.map((choice) => (
        <ChoiceChip
          key={choice.label}
          role="checkbox"
          label={choice.label}
          icon={choice.icon}
          chosen={values.includes(choice.value)}
          onPress={() => onChange(toggled(values, choice.value))}
        />
      ))}
    </Inline>
  );
}

interface ChipProps {
  role: 'radio' | 'checkbox';
  label: string;
  icon?: IconName;
  chosen: boolean;
  onPress: () => void;
}

function ChoiceChip({ icon, chosen, ...control }: ChipProps) {
  const ink = chosen ? 'amber' : 'secondary';
  return (
    <Touchable
      {...control}
      aria-checked={chosen}
      style={[styles.chip, chosen && styles.chosen]}
    >
      {icon && <Icon name={chosen ? 'check' : icon} size={16} color={ink} />}
      <Text color={ink} strong style={styles.label}>
        {control.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.lineStrong,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.amber, backgroundColor: tint('amber') },
  label: { flexShrink: 1 },
});
