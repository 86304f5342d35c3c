import { use, useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { OverlayAhead } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { useCramped } from '@/components/ui/useCramped';
import { durations, type Ink } from '@/constants/tokens';
import { plural } from '@/lib/format';

const COUNT_MS = 2 * durations.slow;

interface Props {
  chips: number;
  color: Ink;
  /** Counts up from nothing when this turns true. */
  counting: boolean;
}

export function ChipCount({ chips, color, counting }: Props) {
  const cramped = useCramped();
  const moving = !useReducedMotion() && counting;
  const [counted, setCounted] = useState(1);
  const ahead = use(OverlayAhead);
  useEffect(() => {
    if (!moving || ahead) return;
    const startedAt = performance.now();
    let frame = requestAnimationFrame(function step() {
      const left = Math.max(0, 1 - (performance.now() - startedAt) / COUNT_MS);
      setCounted(Math.max(1, Math.round(chips * (1 - left ** 2))));
      if (left > 0) frame = requestAnimationFrame(step);
    });
    return () => cancelAnimationFrame(frame);
  }, [ahead, chips, moving]);
  const shown = moving ? counted : chips;
  return (
    <Text
      role="img"
      aria-label={`+${plural(chips, 'chip')}`}
      variant="hero"
      maxFontSizeMultiplier={cramped ? 1 : undefined}
      color={color}
      center
    >
      {`+${shown} ${chips === 1 ? 'chip' : 'chips'}`}
    </Text>
  );
}
