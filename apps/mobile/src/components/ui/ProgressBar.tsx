import { StyleSheet, View } from 'react-native';
import { accents, radii, tint, type Accent } from '@/constants/tokens';

interface Props {
  label: string;
  /** From 0 to 1. */
  value: number;
  accent?: Accent;
  thin?: boolean;
}

export function ProgressBar({ label, value, accent = 'amber', thin }: Props) {
  const percent = Math.round(100 * Math.min(1, Math.max(0, value || 0)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[
        styles.track,
        { height: thin ? 4 : 6, backgroundColor: tint(accent, 0.2) },
      ]}
    >
      <View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: accents[accent] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', borderRadius: radii.pill, overflow: 'hidden' },
  fill: { flex: 1, borderRadius: radii.pill },
});
