import { StyleSheet, View } from 'react-native';
import { sizes, space } from '@/constants/tokens';
import { Icon } from './Icon';
import { Input, type InputProps } from './Input';
import { Touchable } from './Touchable';
import { useCramped } from './useCramped';

interface Props extends InputProps {
  /** Also the placeholder, unless there is one. */
  label: string;
  /** The placeholder when large text leaves room for a word or two. */
  brief?: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ brief = 'Search', ...props }: Props) {
  const cramped = useCramped();
  return (
    <View>
      <Input
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...props}
        placeholder={cramped ? brief : (props.placeholder ?? props.label)}
        style={[styles.input, props.value === '' && styles.empty]}
      />
      <View style={[styles.side, styles.lens]}>
        <Icon name="search" color="muted" />
      </View>
      {props.value !== '' && (
        <Touchable
          label="Clear"
          onPress={() => props.onChangeText('')}
          style={[styles.side, styles.clear]}
        >
          <Icon name="x" color="secondary" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: sizes.target },
  empty: { paddingRight: space.sm },
  side: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  lens: { left: space.lg, pointerEvents: 'none' },
  clear: { right: 0 },
});
