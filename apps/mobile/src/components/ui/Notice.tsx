import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { radii, space, tint, type Accent } from '@/constants/tokens';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { useCramped } from './useCramped';

interface Props {
  title?: string;
  message: string;
  /** Red is announced at once, as an alert. */
  accent?: Accent;
  icon?: IconName;
  action?: ButtonProps;
}

/** A tinted box that explains something, with at most one small action. */
export function Notice({
  title,
  message,
  accent = 'amber',
  icon,
  action,
}: Props) {
  const cramped = useCramped();
  const alert = accent === 'red';
  return (
    <View
      role={alert ? 'alert' : undefined}
      style={[
        styles.notice,
        !cramped && styles.sideBySide,
        { backgroundColor: tint(accent), borderColor: tint(accent, 0.3) },
      ]}
    >
      {!cramped && (
        <Icon name={icon ?? (alert ? 'alert-circle' : 'info')} color={accent} />
      )}
      <View style={[styles.words, !cramped && styles.grow]}>
        {title ? <Text strong>{title}</Text> : null}
        <Text
          variant={title ? 'small' : 'body'}
          color={title ? 'secondary' : 'text'}
        >
          {message}
        </Text>
      </View>
      {action && <Button small {...action} style={!cramped && styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
  words: { paddingVertical: space.xs },
  action: { maxWidth: '45%', marginRight: -6 },
});
