import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '@/constants/tokens';
import { Refresher } from '@/device/Refresher';
import { useArrived } from './Arrival';
import { useBottomClearance } from './bottomClearance';

interface Props {
  onRefresh?: () => Promise<unknown>;
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

/** A screen's scrolling content, with the gutter, 20 between children, and room for the bars below. */
export function ScrollBody({ onRefresh, ref, children }: Props) {
  const clearance = useBottomClearance();
  if (!useArrived()) return null;
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <Refresher onRefresh={onRefresh} />}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: clearance + space.gutter },
      ]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: space.gutter,
    paddingTop: space.xs,
    paddingHorizontal: space.gutter,
  },
});
