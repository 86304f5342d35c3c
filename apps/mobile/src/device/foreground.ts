import { AppState } from 'react-native';
import type { Watch } from './ports';

/** iOS's `inactive`, as under a permission prompt, still counts as in front. */
export const watchForeground: Watch<boolean> = (onChange) => {
  const subscription = AppState.addEventListener('change', (state) =>
    onChange(state !== 'background'),
  );
  return () => subscription.remove();
};
