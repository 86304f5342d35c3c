import { use, useEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { OverlayAhead } from '@/components/ui/Overlay';
import { Screen } from '@/components/ui/Screen';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCramped } from '@/components/ui/useCramped';
import { durations, radii, tint, type Accent } from '@/constants/tokens';
import { announce } from '@/device/announce';

interface Props {
  /** Drawn inside the rings, at the size given. */
  emblem: (size: number) => ReactNode;
  accent: Accent;
  /** The rings and emblem burst open when this turns true. */
  celebrate?: boolean;
  figure?: ReactNode;
  title: string;
  message: string;
  footer: ReactNode;
  onClose: () => void;
  children?: ReactNode;
}

const LARGEST_HALO = 196;
const CRAMPED_HALO = 80;
const BURST = {
  animationName: {
    '0%': { transform: [{ scale: 0.7 }] },
    '60%': { transform: [{ scale: 1.1 }] },
    '100%': { transform: [{ scale: 1 }] },
  },
  animationDuration: durations.slow,
  animationTimingFunction: 'ease-out',
} as const;

/** The one layout of every check-in outcome. */
export function ResultFrame({
  emblem,
  accent,
  celebrate,
  figure,
  title,
  message,
  footer,
  onClose,
  children,
}: Props) {
  const still = useReducedMotion();
  const halo = Math.min(
    useCramped() ? CRAMPED_HALO : LARGEST_HALO,
    Math.round(useWindowDimensions().height * 0.23),
  );
  const ring = (size: number) => [
    styles.ring,
    { width: size, height: size, backgroundColor: tint(accent, 0.06) },
  ];
  const ahead = use(OverlayAhead);
  useEffect(() => {
    if (!ahead) announce(title);
  }, [ahead, title]);
  return (
    <Screen leave="close" onLeave={onClose} footer={footer}>
      <Stack gap="sm" center>
        <Animated.View style={[ring(halo), celebrate && !still && BURST]}>
          <View style={ring(halo * 0.76)}>
            {emblem(Math.round(halo * 0.44))}
          </View>
        </Animated.View>
        {figure}
        <Text role="heading" variant="heading" center>
          {title}
        </Text>
        <Text color="secondary" center>
          {message}
        </Text>
      </Stack>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
