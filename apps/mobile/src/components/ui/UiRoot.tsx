import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { colors, sizes } from '@/constants/tokens';
import { OverlayHost } from './Overlay';
import { Toasts } from './Toasts';

/** What the kit needs around the app: gestures, one centred column, and room for sheets and toasts. */
export function UiRoot({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView style={styles.page}>
      <View style={styles.column}>
        <OverlayHost>{children}</OverlayHost>
        <Toasts />
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', backgroundColor: colors.page },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.column,
    overflow: 'hidden',
  },
});
