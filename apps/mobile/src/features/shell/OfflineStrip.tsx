import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors, space } from '@/constants/tokens';
import { plural } from '@/lib/format';
import { useOnline } from '@/stores/connection';
import { useFromOutbox } from '@/stores/outbox';

export function OfflineStrip() {
  const online = useOnline();
  const waiting = useFromOutbox((items) => (online ? 0 : items.length));
  if (online) return null;
  return (
    <Inline role="status" aria-live="polite" style={styles.strip}>
      <Icon name="wifi-off" size={14} color="onAccent" />
      <Text variant="small" color="onAccent" strong style={styles.words}>
        {waiting > 0
          ? `Offline. ${plural(waiting, 'change')} will sync later.`
          : "Offline. Showing what's saved."}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  strip: {
    marginBottom: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: 7,
    backgroundColor: colors.amber,
  },
  words: { flex: 1 },
});
