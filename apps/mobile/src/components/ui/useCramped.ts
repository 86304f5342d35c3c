import { useWindowDimensions } from 'react-native';
import { useFontScale } from '@/device/textSize';

const NARROWEST_LINE = 260;

/** True when text is so large for this screen that things side by side would break their words. */
export function useCramped(): boolean {
  const { width } = useWindowDimensions();
  return width / useFontScale() < NARROWEST_LINE;
}
