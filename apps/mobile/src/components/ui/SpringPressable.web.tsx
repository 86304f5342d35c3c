import type { KeyboardEvent, MouseEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SpringPressableProps } from './springPress';

/** A button takes these keys by itself. A switch, tab or checkbox is expected to take them too. */
function clickOnKey(event: KeyboardEvent<HTMLElement>) {
  const control = event.currentTarget;
  if (control.role === 'button' || ![' ', 'Enter'].includes(event.key)) return;
  event.preventDefault();
  if (!event.repeat) control.click();
}

const SPRINGS = { springs: '' };

/**
 * A browser tracks the press, and animates it by the rules in public/index.html.
 * react-native-web's Pressable would render at each hover, focus, press and release.
 */
export function SpringPressable({
  onPress,
  disabled,
  style,
  ...rest
}: SpringPressableProps) {
  const enabled = !disabled && {
    dataSet: SPRINGS,
    onKeyDown: clickOnKey,
    onClick(event: MouseEvent) {
      event.stopPropagation();
      onPress();
    },
  };
  return (
    <View
      tabIndex={disabled ? -1 : 0}
      aria-disabled={disabled}
      {...rest}
      {...enabled}
      style={[!disabled && styles.enabled, style]}
    />
  );
}

const styles = StyleSheet.create({
  enabled: { cursor: 'pointer', touchAction: 'manipulation' },
});
