import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCramped } from '@/components/ui/useCramped';
import { colors, space } from '@/constants/tokens';
import { plural } from '@/lib/format';
import { useOnline } from '@/stores/connection';
import { useFromOutbox } from '@/stores/outbox';

/** Large text gets fewer words, so that the strip stays slim. */
function wordsFor(waiting: number, cramped: boolean) {
  if (cramped) return waiting > 0 ? `Offline. ${waiting} to sync` : 'Offline';
  return waiting > 0
    ? `Offline. ${plural(waiting, 'change')} will sync later.`
    : "Offline. Showing what's saved.";
}

export function OfflineStrip() {
  const online = useOnline();
  const waiting = useFromOutbox((items) => (online ? 0 : items.length));
  const cramped = useCramped();
  if (online) return null;
  return (
    <Inline role="status" aria-live="polite" style={styles.strip}>
      <Icon name="wifi-off" size={14} color="onAccent" />
      <Text variant="small" color="onAccent" strong style={styles.words}>
        {wordsFor(waiting, cramped)}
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
