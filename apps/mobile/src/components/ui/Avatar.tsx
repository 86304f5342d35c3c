import type { Person } from '@yvo/contract';
import { StyleSheet, View } from 'react-native';
import { colors, radii, tint } from '@/constants/tokens';
import { hashText } from '@/lib/hash';
import { Text } from './Text';

type Someone = Pick<Person, 'id' | 'displayName'>;

const ACCENTS = ['blue', 'gold', 'green', 'amber'] as const;

function initials(name: string) {
  const words = name.match(/[\p{L}\p{N}][^\s]*/gu) ?? ['?'];
  const ends = words.length > 1 ? [words[0], words.at(-1)] : words;
  return ends
    .map((word = '') => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function Avatar({
  person,
  size = 40,
  ringed,
}: {
  person: Someone;
  size?: number;
  ringed?: boolean;
}) {
  const accent = ACCENTS[hashText(person.id) % ACCENTS.length] ?? 'blue';
  const fontSize = Math.max(11, Math.round(size * 0.36));
  const disc = (
    <View
      aria-hidden
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: tint(accent, 0.2) },
      ]}
    >
      <Text
        color={accent}
        strong
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.25 }}
      >
        {initials(person.displayName)}
      </Text>
    </View>
  );
  return ringed ? <View style={styles.ring}>{disc}</View> : disc;
}

/** The first three, overlapping. The text beside it names them. */
export function AvatarStack({
  people,
  size = 26,
}: {
  people: readonly Someone[];
  size?: number;
}) {
  return (
    <View style={styles.stack}>
      {people.slice(0, 3).map((person, index) => (
        <View key={person.id} style={[styles.cut, index > 0 && styles.overlap]}>
          <Avatar person={person} size={size} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  ring: {
    padding: 4,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.amber,
  },
  stack: { flexDirection: 'row' },
  cut: { padding: 2, borderRadius: radii.pill, backgroundColor: colors.card },
  overlap: { marginLeft: -6 },
});
