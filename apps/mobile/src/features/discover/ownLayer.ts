import { Platform, type ViewStyle } from 'react-native';

/** Has a browser move a view as one finished picture, as phones do anyway. */
export const ownLayer = Platform.select<ViewStyle>({
  web: { willChange: 'transform, opacity' },
});
