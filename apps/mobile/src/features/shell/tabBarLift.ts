import type { EdgeInsets } from 'react-native-safe-area-context';
import { sizes } from '@/constants/tokens';

/** The gap below the floating tab bar. */
export const tabBarLift = (insets: EdgeInsets) =>
  Math.max(insets.bottom, sizes.tabBarInset);
