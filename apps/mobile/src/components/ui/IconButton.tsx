import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { colors, radii, sizes, space, type Ink } from '@/constants/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  /** What a screen reader says. Name the count in it, if there is one. */
  label: string;
  onPress: () => unknown;
  /** A badge, when above zero. */
  count?: number;
  size?: number;
  color?: Ink;
  /** Amber, for the main action. */
  filled?: boolean;
  disabled?: boolean;
}

const MOST_SHOWN = 99;

export function IconButton({
  icon,
  count = 0,
  size = sizes.target,
  color = 'text',
  filled,
  ...control
}: Props) {
  return (
    <Touchable
      {...control}
      style={[
        styles.button,
        { width: size, height: size },
        filled && styles.filled,
        control.disabled && styles.disabled,
      ]}
    >
      <Icon
        name={icon}
        size={Math.round(size * 0.42)}
        color={filled ? 'onAccent' : color}
      />
      {count > 0 && (
        <View style={styles.badge}>
          <Text variant="tiny" color="onAccent" maxFontSizeMultiplier={1.3}>
            {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  filled: { backgroundColor: colors.amber },
  disabled: { opacity: 0.4 },
  badge: {
    position: 'absolute',
    top: -3,
    right: -3,
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.amber,
  },
});
