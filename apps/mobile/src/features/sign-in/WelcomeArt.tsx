import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Coin } from '@/components/ui/Coin';
import { IconTile } from '@/components/ui/IconTile';
import { tagStyles } from '@/constants/tags';
import { radii, tint } from '@/constants/tokens';

/** Where each tag floats, in shares of the drawing's height from its centre. */
const AROUND = [
  { tag: 'outdoors', x: -0.56, y: -0.24 },
  { tag: 'mentoring', x: 0.5, y: -0.32 },
  { tag: 'arts', x: -0.46, y: 0.3 },
  { tag: 'sports', x: 0.58, y: 0.2 },
] as const;

/** The coin among the things that earn it. It shrinks on a short phone, to leave room for the form. */
export function WelcomeArt() {
  const size = Math.min(220, useWindowDimensions().height * 0.24);
  const halo = (share: number) => [
    styles.halo,
    { width: size * share, height: size * share },
  ];
  return (
    <View aria-hidden style={[styles.art, { height: size }]}>
      <View style={halo(1)} />
      <View style={halo(0.74)} />
      <Coin size={size * 0.46} />
      {AROUND.map(({ tag, x, y }) => (
        <View
          key={tag}
          style={[
            styles.floating,
            { transform: [{ translateX: x * size }, { translateY: y * size }] },
          ]}
        >
          <IconTile
            icon={tagStyles[tag].icon}
            accent={tagStyles[tag].accent}
            size={size * 0.22}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  art: { alignItems: 'center', justifyContent: 'center' },
  halo: {
    position: 'absolute',
    borderRadius: radii.pill,
    backgroundColor: tint('amber', 0.05),
  },
  floating: { position: 'absolute' },
});
