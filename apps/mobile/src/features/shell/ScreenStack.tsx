import { Stack } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

/** Screens draw their own headers. */
export function ScreenStack() {
  const still = useReducedMotion();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: still ? 'none' : 'default',
      }}
    />
  );
}
