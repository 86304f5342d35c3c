import { TAGS } from '@yvo/contract';
import { StyleSheet, View } from 'react-native';
import { toggled } from '@/components/ui/ChoiceChips';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { tagStyles } from '@/constants/tags';
import { colors, radii, space, tint } from '@/constants/tokens';
import type { ProfilePartProps } from './useProfileForm';

export function InterestTiles({ form }: ProfilePartProps) {
  const chosen = form.values.interestTags;
  return (
    <View role="group" aria-label="Interests" style={styles.grid}>
      {TAGS.map((tag) => {
        const { label, icon, accent } = tagStyles[tag];
        const on = chosen.includes(tag);
        return (
          <Touchable
            key={tag}
            role="checkbox"
            label={label}
            aria-checked={on}
            onPress={() => form.set('interestTags', toggled(chosen, tag))}
            style={[
              styles.tile,
              on && {
                borderColor: colors[accent],
                backgroundColor: tint(accent),
              },
            ]}
          >
            <IconTile icon={on ? 'check' : icon} accent={accent} size={30} />
            <Text strong>{label}</Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  // Two to a line, and one when large text needs the room.
  tile: {
    flexGrow: 1,
    minWidth: '48.5%',
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.sm,
    paddingRight: 2,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
});
