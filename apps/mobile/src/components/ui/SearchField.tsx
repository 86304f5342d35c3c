import { StyleSheet, View } from 'react-native';
import { sizes, space } from '@/constants/tokens';
import { Icon } from './Icon';
import { Input, type InputProps } from './Input';
import { Touchable } from './Touchable';

interface Props extends InputProps {
  /** Also the placeholder, unless there is one. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: Props) {
  return (
    <View>
      <Input
        placeholder={props.label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...props}
        style={styles.input}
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
