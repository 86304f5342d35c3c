import { RefreshControl, type ViewProps } from 'react-native';
import { colors } from '@/constants/tokens';
import { useAction } from '@/lib/useAction';

export interface RefresherProps extends ViewProps {
  onRefresh: () => Promise<unknown>;
}

/** A scroll view's `refreshControl`. On Android the scroll view passes itself in as the child. */
export function Refresher({ onRefresh, ...view }: RefresherProps) {
  const refresh = useAction(onRefresh);
  return (
    <RefreshControl
      {...view}
      refreshing={refresh.busy}
      onRefresh={refresh.run}
      tintColor={colors.amber}
      colors={[colors.amber]}
      progressBackgroundColor={colors.raised}
    />
  );
}
