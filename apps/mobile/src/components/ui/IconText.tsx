import { StyleSheet } from 'react-native';
import type { IconName } from '@/constants/icons';
import type { Ink } from '@/constants/tokens';
import { Icon } from './Icon';
import { Inline } from './Stack';
import { Text } from './Text';

interface Props {
  icon: IconName;
  color?: Ink;
  variant?: 'body' | 'small';
  children: string;
}

/** A fact with its icon, such as a time or a distance. */
export function IconText({ icon, color = 'secondary', ...text }: Props) {
  return (
    <Inline style={styles.line}>
      <Icon name={icon} size={15} color={color} />
      <Text {...text} color={color} style={styles.text} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  line: { gap: 6, flexShrink: 1 },
  text: { flexShrink: 1 },
});
