import type { Tag } from '@yvo/contract';
import { StyleSheet, View } from 'react-native';
import { tagStyles } from '@/constants/tags';
import { radii, space, tint, type Accent } from '@/constants/tokens';
import { Text } from './Text';

/** A status in tinted capitals. It fills a column's width, so put it in an `Inline`. */
export function Pill({ label, accent }: { label: string; accent: Accent }) {
  return (
    <View
      style={[
        styles.pill,
        { backgroundColor: tint(accent, accent === 'red' ? 0.08 : undefined) },
      ]}
    >
      <Text variant="label" color={accent} center>
        {label}
      </Text>
    </View>
  );
}

export function TagPill({ tag }: { tag: Tag }) {
  return <Pill label={tagStyles[tag].label} accent={tagStyles[tag].accent} />;
}

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radii.pill,
  },
});
