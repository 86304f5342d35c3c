import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { space, type Accent, type Ink } from '@/constants/tokens';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Inline } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useCramped } from './useCramped';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  titleColor?: Ink;
  /** A tinted tile, or pass an avatar as `left`. */
  icon?: IconName;
  accent?: Accent;
  left?: ReactNode;
}

interface Props extends RowContentProps {
  value?: string;
  valueColor?: Ink;
  /** Shown at the end, in place of the chevron. It must not be a control. */
  right?: ReactNode;
  /** Controls of their own at the end, outside the row's own target. */
  actions?: ReactNode;
  onPress?: () => unknown;
  /** What a screen reader says, if the title, subtitle and value are not enough. */
  label?: string;
}

export function Row({
  value,
  valueColor = 'secondary',
  right,
  actions,
  onPress,
  label,
  ...content
}: Props) {
  const spoken = [content.title, content.subtitle, value].filter(Boolean);
  const cramped = useCramped();
  const style = [
    rowStyles.row,
    Boolean(actions) && !cramped && styles.grow,
    cramped && (value !== undefined || Boolean(right)) && styles.stacked,
  ];
  const body = (
    <>
      <RowContent {...content} />
      {value !== undefined && (
        <Text color={valueColor} strong style={!cramped && styles.value}>
          {value}
        </Text>
      )}
      {right}
      {onPress && value === undefined && !right && !actions && (
        <Icon name="chevron-right" color="muted" />
      )}
    </>
  );
  const row = onPress ? (
    <Touchable
      label={label ?? spoken.join(', ')}
      onPress={onPress}
      style={style}
    >
      {body}
    </Touchable>
  ) : (
    <View style={style}>{body}</View>
  );
  if (!actions) return row;
  return cramped ? (
    <View style={styles.aboveActions}>
      {row}
      <Inline wrap>{actions}</Inline>
    </View>
  ) : (
    <Inline>
      {row}
      {actions}
    </Inline>
  );
}

export function RowContent({
  title,
  subtitle,
  titleColor,
  icon,
  accent,
  left,
}: RowContentProps) {
  const cramped = useCramped();
  return (
    <>
      {!cramped && (icon ? <IconTile icon={icon} accent={accent} /> : left)}
      <View style={[styles.grow, cramped && styles.wide]}>
        <Text color={titleColor} strong>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
    </>
  );
}

export const rowStyles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: 10,
  },
});

const styles = StyleSheet.create({
  grow: { flex: 1 },
  stacked: { flexWrap: 'wrap', rowGap: space.xs },
  wide: { minWidth: '80%' },
  aboveActions: { paddingBottom: space.md },
  value: { maxWidth: '45%', textAlign: 'right' },
});
