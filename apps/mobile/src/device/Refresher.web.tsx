import { useRef, useState, type TouchEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { sizes } from '@/constants/tokens';
import { useAction } from '@/lib/useAction';
import type { RefresherProps } from './Refresher';

const RESISTANCE = 0.5;
const hasMouse = window.matchMedia('(pointer: fine)').matches;
const FRAME = {
  display: 'flex',
  flexDirection: 'column',
  flex: 1,
  minHeight: 0,
} as const;

/** react-native-web hands the scroll view in as the child. A finger pulls it, and a mouse gets a button. */
export function Refresher({ onRefresh, children }: RefresherProps) {
  const refresh = useAction(onRefresh);
  const start = useRef<{ x: number; y: number } | null>(null);
  const [pulled, setPulled] = useState(0);
  const farEnough = pulled >= sizes.target;

  function begin({ currentTarget, touches }: TouchEvent) {
    const atTop = currentTarget.lastElementChild?.scrollTop === 0;
    const finger = touches[0];
    start.current =
      atTop && finger ? { x: finger.clientX, y: finger.clientY } : null;
  }

  function follow({ touches }: TouchEvent) {
    const finger = touches[0];
    if (!start.current || !finger) return;
    const down = finger.clientY - start.current.y;
    const across = Math.abs(finger.clientX - start.current.x);
    setPulled(
      down > across ? Math.min(down * RESISTANCE, 2 * sizes.target) : 0,
    );
  }

  function release() {
    if (farEnough) void refresh.run();
    setPulled(0);
  }

  return (
    <div
      style={FRAME}
      onTouchStart={begin}
      onTouchMove={follow}
      onTouchEnd={release}
      onTouchCancel={() => setPulled(0)}
    >
      {hasMouse ? (
        <Button
          label="Refresh"
          icon="refresh-cw"
          variant="quiet"
          small
          busy={refresh.busy}
          onPress={refresh.run}
          style={styles.button}
        />
      ) : (
        <View
          style={[styles.gap, { height: refresh.busy ? sizes.target : pulled }]}
        >
          {refresh.busy && <Spinner />}
          {!refresh.busy && pulled > 0 && (
            <Icon
              name={farEnough ? 'refresh-cw' : 'arrow-down'}
              color="amber"
            />
          )}
        </View>
      )}
      {children}
    </div>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center' },
  gap: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
