import type { ViewProps } from 'react-native';

export interface SpringPressableProps extends ViewProps {
  onPress: () => unknown;
  disabled?: boolean;
}
