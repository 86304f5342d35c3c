import type { AppNotification, NotificationType } from '@yvo/contract';
import { StyleSheet, View } from 'react-native';
import { useCramped } from '@/components/ui/useCramped';
import type { IconName } from '@/constants/icons';
import { IconTile } from '@/components/ui/IconTile';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { type Accent, colors, radii, space } from '@/constants/tokens';
import { formatAgo } from '@/lib/format';
import { SwipeToRead } from './SwipeToRead';

const LOOKS: Record<NotificationType, { icon: IconName; accent: Accent }> = {
  new_opportunity: { icon: 'compass', accent: 'green' },
  streak: { icon: 'zap', accent: 'amber' },
  milestone: { icon: 'award', accent: 'gold' },
  event_reminder: { icon: 'clock', accent: 'blue' },
  friend_request: { icon: 'user-plus', accent: 'blue' },
  redemption: { icon: 'gift', accent: 'amber' },
  notice: { icon: 'info', accent: 'grey' },
};

const ACTIONS = [{ name: 'read', label: 'Mark as read' }];

interface Props {
  notification: AppNotification;
  unread: boolean;
  now: number;
  onOpen: () => void;
  onRead: () => void;
}

export function NotificationRow({
  notification: { type, title, body, createdAt },
  unread,
  now,
  onOpen,
  onRead,
}: Props) {
  const ago = formatAgo(createdAt, now);
  const cramped = useCramped();
  return (
    <SwipeToRead enabled={unread} onRead={onRead}>
      {(unlessSwiped) => (
        <Touchable
          label={`${unread ? 'Unread. ' : ''}${title}. ${body} ${ago}`}
          onPress={() => unlessSwiped(onOpen)}
          accessibilityActions={unread ? ACTIONS : undefined}
          onAccessibilityAction={onRead}
          style={styles.row}
        >
          {!cramped && <IconTile {...(LOOKS[type] ?? LOOKS.notice)} />}
          <Stack gap="xs" grow>
            <Text strong color={unread ? 'text' : 'secondary'}>
              {title}
            </Text>
            <Text variant="small" color={unread ? 'secondary' : 'muted'}>
              {body}
            </Text>
            <Text variant="small" color="muted">
              {ago}
            </Text>
          </Stack>
          <View style={[styles.dot, unread && styles.lit]} />
        </Touchable>
      )}
    </SwipeToRead>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md, paddingVertical: space.md },
  dot: { width: 8, height: 8, marginTop: 6, borderRadius: radii.pill },
  lit: { backgroundColor: colors.amber },
});
