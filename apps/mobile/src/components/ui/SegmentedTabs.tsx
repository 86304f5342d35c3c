import { StyleSheet, View } from 'react-native';
import { colors, space, textGrowth } from '@/constants/tokens';
import type { Choice } from './ChoiceChips';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  tabs: readonly Choice<Value>[];
  value: NoInfer<Value>;
  onChange: (value: Value) => void;
}

/** Underlined tabs. They bring their own gutter, so that their line runs edge to edge. */
export function SegmentedTabs<Value>({ tabs, value, onChange }: Props<Value>) {
  return (
    <View role="tablist" style={styles.list}>
      {tabs.map((tab) => {
        const selected = tab.value === value;
        return (
          <Touchable
            key={String(tab.value)}
            role="tab"
            label={tab.label}
            aria-selected={selected}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, selected && styles.selected]}
          >
            <Text
              color={selected ? 'text' : 'muted'}
              strong
              center
              maxFontSizeMultiplier={textGrowth.titles}
            >
              {tab.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    flexDirection: 'row',
    paddingHorizontal: space.gutter,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  tab: {
    flex: 1,
    justifyContent: 'center',
    marginBottom: -1,
    borderBottomWidth: 2,
    borderColor: colors.clear,
  },
  selected: { borderColor: colors.amber },
});
