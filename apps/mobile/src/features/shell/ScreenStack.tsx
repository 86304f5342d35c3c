import { Stack } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';
import { Arrival } from '@/components/ui/Arrival';

/** Screens draw their own headers. */
export function ScreenStack() {
  const still = useReducedMotion();
  return (
    <Stack
      screenLayout={({ children }) => <Arrival>{children}</Arrival>}
      screenOptions={{
        headerShown: false,
        animation: still ? 'none' : 'default',
      }}
    />
  );
}
