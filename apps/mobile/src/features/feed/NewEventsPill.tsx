import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { radii, shadows, space } from '@/constants/tokens';

export function NewEventsPill({
  count,
  onPress,
}: {
  count: number;
  onPress: () => void;
}) {
  return (
    <View aria-live="polite" style={styles.place}>
      {count > 0 && (
        <Button
          small
          icon="arrow-up"
          label={`${count} new`}
          spokenLabel={`${count} new. Go to the top`}
          onPress={onPress}
          style={styles.pill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', top: space.xs, alignSelf: 'center' },
  pill: {
    paddingHorizontal: space.lg,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
});
