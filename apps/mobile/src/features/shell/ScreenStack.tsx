import { Stack } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';
import { RouteFrame, STACK_PRESENTATION } from './RouteFrame';

/** Screens draw their own headers. */
export function ScreenStack() {
  const still = useReducedMotion();
  return (
    <Stack
      screenLayout={({ children }) => <RouteFrame>{children}</RouteFrame>}
      screenOptions={{
        headerShown: false,
        presentation: STACK_PRESENTATION,
        animation: still ? 'none' : 'default',
      }}
    />
  );
}
