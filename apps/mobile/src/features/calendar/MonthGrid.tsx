import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, space } from '@/constants/tokens';
import { formatDate, plural } from '@/lib/format';
import { dateOf, monthFrom, weeksOf, type Day } from './selectors';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const MONTHS =
  'January February March April May June July August September October November December'.split(
    ' ',
  );
const MOST_DOTS = 3;

interface Props {
  chosen: Day;
  today: Day;
  entriesOn: (day: Day) => readonly { id: string; checkedIn: boolean }[];
  onChoose: (day: Day) => void;
}

export function MonthGrid({ chosen, today, entriesOn, onChoose }: Props) {
  const date = dateOf(chosen);
  function turn(months: number) {
    const first = monthFrom(chosen, months);
    onChoose(first === monthFrom(today) ? today : first);
  }
  return (
    <View>
      <Inline between style={styles.title}>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          onPress={() => turn(-1)}
        />
        <Text
          role="heading"
          aria-level={2}
          aria-live="polite"
          variant="subheading"
          center
          style={styles.cell}
        >
          {MONTHS[date.getUTCMonth()]} {date.getUTCFullYear()}
        </Text>
        <IconButton
          icon="chevron-right"
          label="Next month"
          onPress={() => turn(1)}
        />
      </Inline>
      <View aria-hidden style={styles.week}>
        {WEEKDAYS.map((name) => (
          <Text
            key={name}
            variant="tiny"
            color="muted"
            center
            maxFontSizeMultiplier={1.3}
            style={styles.cell}
          >
            {name}
          </Text>
        ))}
      </View>
      {weeksOf(chosen).map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((day, column) => {
            if (day === null) return <View key={column} style={styles.cell} />;
            const entries = entriesOn(day);
            const isChosen = day === chosen;
            return (
              <Touchable
                key={column}
                label={[
                  day === today && 'Today',
                  formatDate(dateOf(day), 'UTC'),
                  entries.length > 0 &&
                    plural(entries.length, 'opportunity', 'opportunities'),
                  isChosen && 'selected',
                ]
                  .filter(Boolean)
                  .join(', ')}
                onPress={() => onChoose(day)}
                style={[styles.cell, styles.day, isChosen && styles.chosen]}
              >
                <Text
                  color={
                    day === today
                      ? 'amber'
                      : entries.length > 0
                        ? 'text'
                        : 'secondary'
                  }
                  strong={day === today || entries.length > 0}
                  maxFontSizeMultiplier={1.5}
                >
                  {dateOf(day).getUTCDate()}
                </Text>
                <View style={styles.dots}>
                  {entries.slice(0, MOST_DOTS).map(({ id, checkedIn }) => (
                    <View
                      key={id}
                      style={[styles.dot, checkedIn && styles.attended]}
                    />
                  ))}
                </View>
              </Touchable>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const DOT = 5;

const styles = StyleSheet.create({
  title: { paddingVertical: space.md },
  // Into the gutter, so that seven 44-point days fit at 320 wide.
  week: { flexDirection: 'row', marginHorizontal: -14, marginBottom: 2 },
  cell: { flex: 1 },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.tile,
  },
  chosen: {
    backgroundColor: colors.raised,
    boxShadow: `inset 0 0 0 1px ${colors.amber}`,
  },
  dots: { flexDirection: 'row', gap: 3, height: DOT },
  dot: { width: DOT, borderRadius: radii.pill, backgroundColor: colors.amber },
  attended: { backgroundColor: colors.green },
});
