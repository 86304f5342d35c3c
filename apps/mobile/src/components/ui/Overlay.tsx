import { NavigationContext } from 'expo-router/react-navigation';
import {
  createContext,
  use,
  useEffect,
  useId,
  useLayoutEffect,
  useRef,
  type ReactNode,
} from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { create } from 'zustand';
import { durations } from '@/constants/tokens';
import { onDismissKey, suspendInput } from '@/device/modal';

interface Layer {
  id: string;
  content: ReactNode;
  dismiss: () => void;
  ahead: boolean;
  /** Closed, and on its way out with the content that it last had. */
  leaving?: boolean;
}

const useLayers = create<Layer[]>(() => []);

const change = (next: (layers: Layer[]) => Layer[]) =>
  useLayers.setState(next, true);

const show = (layer: Layer) =>
  change((layers) =>
    layers.some(({ id }) => id === layer.id)
      ? layers.map((other) => (other.id === layer.id ? layer : other))
      : [...layers, layer],
  );

const hide = (id: string) =>
  change((layers) =>
    layers.map((layer) =>
      layer.id === id ? { ...layer, leaving: true } : layer,
    ),
  );

const remove = (id: string) =>
  change((layers) => layers.filter((layer) => layer.id !== id));

const isOpen = ({ ahead, leaving }: Layer) => !ahead && !leaving;

export const OverlayLeaving = createContext(false);

/** True while an overlay waits out of sight, where it must not speak or move. */
export const OverlayAhead = createContext(false);

/** Whether a sheet covers the screen, so that the screen's own keys can rest. */
export const useCovered = () => useLayers((layers) => layers.some(isOpen));

/**
 * While mounted, draws its children over the whole app. A native modal would hide toasts, and
 * iOS cannot open one while another closes. The children see the app's contexts, not the screen's.
 */
export function Overlay({
  ahead = false,
  onDismiss,
  children,
}: {
  /** Laid out already but out of sight, so that it is quick to show when this turns false. */
  ahead?: boolean;
  onDismiss: () => void;
  children: ReactNode;
}) {
  // Each opening is a new layer, so it never inherits the state of one that is leaving.
  const id = useId();
  const navigation = use(NavigationContext);
  // Layout effects deliver typed text in the same frame, which keeps the caret in place.
  useLayoutEffect(() =>
    show({ id, content: children, dismiss: onDismiss, ahead }),
  );
  useLayoutEffect(() => () => hide(id), [id]);
  useEffect(
    () => (ahead ? undefined : navigation?.addListener('blur', onDismiss)),
    [ahead, navigation, onDismiss],
  );
  return null;
}

export function OverlayHost({ children }: { children: ReactNode }) {
  const layers = useLayers();
  const top = layers.filter(isOpen).at(-1);
  const dismiss = top?.dismiss;
  useEffect(() => dismiss && onDismissKey(dismiss), [dismiss]);
  return (
    <>
      <Plane covered={top !== undefined}>{children}</Plane>
      {layers.map((layer) => (
        <LayerView key={layer.id} layer={layer} covered={layer !== top} />
      ))}
    </>
  );
}

function LayerView({ layer, covered }: { layer: Layer; covered: boolean }) {
  const { id, content, ahead, leaving = false } = layer;
  useEffect(() => {
    if (!leaving) return;
    const timer = setTimeout(() => remove(id), durations.normal);
    return () => clearTimeout(timer);
  }, [id, leaving]);
  return (
    <Plane covered={covered && !ahead} leaving={leaving} ahead={ahead}>
      <OverlayAhead value={ahead}>
        <OverlayLeaving value={leaving}>{content}</OverlayLeaving>
      </OverlayAhead>
    </Plane>
  );
}

function Plane({
  covered,
  leaving,
  ahead,
  children,
}: {
  covered: boolean;
  /** Lets touches through. A plane that is only covered gets none anyway. */
  leaving?: boolean;
  ahead?: boolean;
  children: ReactNode;
}) {
  const view = useRef<View>(null);
  useEffect(
    () => (covered ? suspendInput(view.current) : undefined),
    [covered],
  );
  return (
    <View
      ref={view}
      aria-hidden={covered || ahead}
      collapsable={false}
      style={[
        StyleSheet.absoluteFill,
        leaving && styles.untouchable,
        ahead && styles.unseen,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
  unseen: Platform.select<ViewStyle>({
    web: { visibility: 'hidden' },
    default: { opacity: 0, pointerEvents: 'none' },
  }),
});
