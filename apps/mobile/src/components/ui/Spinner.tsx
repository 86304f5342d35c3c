import { ActivityIndicator } from 'react-native';
import { inks, type Ink } from '@/constants/tokens';

export function Spinner({ color = 'amber' }: { color?: Ink }) {
  return <ActivityIndicator aria-label="Loading" color={inks[color]} />;
}
