import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Inline } from '@/components/ui/Stack';
import { colors } from '@/constants/tokens';
import { formatClock, formatDate } from '@/lib/format';

export interface DateTimeInputProps {
  label: string;
  /** What a wall clock reads, with no zone: `2027-03-13T10:00`. A browser gives '' while it is half typed. */
  value: string;
  onChange: (value: string) => void;
}

// The picker works in UTC, so that the phone's own zone never shifts the reading.
const ZONE = 'UTC';

export function DateTimeInput({ label, value, onChange }: DateTimeInputProps) {
  const picker = {
    value: value ? new Date(`${value}:00Z`) : new Date(),
    timeZoneName: ZONE,
    onValueChange: (_event: unknown, date: Date) =>
      onChange(date.toISOString().slice(0, 16)),
  };
  if (Platform.OS === 'ios')
    return (
      <DateTimePicker
        {...picker}
        mode="datetime"
        display="compact"
        themeVariant="dark"
        accentColor={colors.amber}
        accessibilityLabel={label}
        style={styles.compact}
      />
    );

  const parts = [
    { mode: 'date', icon: 'calendar', text: formatDate(picker.value, ZONE) },
    { mode: 'time', icon: 'clock', text: formatClock(picker.value, ZONE) },
  ] as const;
  return (
    <Inline wrap>
      {parts.map(({ mode, icon, text }) => (
        <Button
          key={mode}
          variant="secondary"
          icon={icon}
          label={value ? text : `Pick a ${mode}`}
          spokenLabel={`${label}, ${mode}: ${value ? text : 'not set'}`}
          onPress={() =>
            DateTimePickerAndroid.open({ ...picker, mode, is24Hour: true })
          }
          style={styles.part}
        />
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  compact: { alignSelf: 'flex-start' },
  part: { flexGrow: 1 },
});
