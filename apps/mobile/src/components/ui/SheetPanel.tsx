import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { use, useEffect, useRef, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, durations, radii, space, tint } from '@/constants/tokens';
import { moveFocusInto } from '@/device/modal';
import { Headline } from './Headline';
import { KeyboardSafe } from './KeyboardSafe';
import { OverlayLeaving } from './Overlay';

export interface SheetPanelProps {
  /** The heading, and the sheet's name for a screen reader. */
  title: string;
  /** For content that draws its own heading. */
  hideTitle?: boolean;
  /** While work is under way, nothing dismisses the sheet. */
  locked?: boolean;
  onClose: () => void;
  children: ReactNode;
}

const MOTION = { duration: durations.normal, easing: Easing.out(Easing.cubic) };

export function SheetPanel({
  title,
  hideTitle,
  locked,
  onClose,
  children,
}: SheetPanelProps) {
  const insets = useSafeAreaInsets();
  const leaving = use(OverlayLeaving);
  const dialog = useRef<View>(null);
  const sheet = useRef<BottomSheet>(null);
  const [timesDraggedShut, setTimesDraggedShut] = useState(0);
  const index = useSharedValue(-1);
  const scrim = useAnimatedStyle(() => ({ opacity: index.get() + 1 }));

  useEffect(() => moveFocusInto(dialog.current), []);
  useEffect(() => {
    if (leaving) sheet.current?.close();
    // The owner may answer a drag by keeping the sheet, to ask about unsaved text.
    else if (timesDraggedShut > 0) sheet.current?.expand();
  }, [leaving, timesDraggedShut]);

  return (
    <View
      ref={dialog}
      onAccessibilityEscape={locked ? undefined : onClose}
      role="dialog"
      aria-modal
      aria-label={title}
      style={styles.fill}
    >
      <Animated.View style={[styles.scrim, scrim]}>
        <Pressable
          role="button"
          aria-label="Dismiss"
          disabled={locked}
          onPress={onClose}
          style={styles.fill}
        />
      </Animated.View>
      <KeyboardSafe>
        <BottomSheet
          ref={sheet}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animatedIndex={index}
          animationConfigs={MOTION}
          topInset={insets.top + space.xxl}
          enablePanDownToClose={!locked}
          backgroundComponent={Surface}
          handleComponent={Handle}
          onClose={() => {
            if (leaving) return;
            setTimesDraggedShut((times) => times + 1);
            onClose();
          }}
        >
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: insets.bottom + space.gutter },
            ]}
          >
            {!hideTitle && <Headline>{title}</Headline>}
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      </KeyboardSafe>
    </View>
  );
}

// The library's own surface and handle claim to be sliders, which misleads a screen reader.
function Surface() {
  return <View style={styles.surface} />;
}

function Handle() {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  surface: {
    position: 'absolute',
    inset: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.raised,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 10,
    marginBottom: space.lg,
    borderRadius: radii.pill,
    backgroundColor: tint('grey', 0.6),
  },
  content: { gap: space.lg, paddingHorizontal: space.gutter },
});
