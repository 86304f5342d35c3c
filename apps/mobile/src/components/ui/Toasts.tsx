import { Pressable, StyleSheet, View } from 'react-native';
import FlashMessage, {
  hideMessage,
  type MessageComponentProps,
  type MessageOptions,
} from 'react-native-flash-message';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  colors,
  durations,
  radii,
  shadows,
  sizes,
  space,
} from '@/constants/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { useCramped } from './useCramped';

const BELOW_HEADER = sizes.target + space.xl;
/** News that a tap acts on need not fill the screen. */
const NEWS_LINES = 3;

/** Where `toast` draws. */
export function Toasts() {
  const still = useReducedMotion();
  return (
    <FlashMessage
      position="top"
      animated={!still}
      animationDuration={durations.normal}
      MessageComponent={Toast}
    />
  );
}

function Toast({ message }: MessageComponentProps) {
  const insets = useSafeAreaInsets();
  const { onPress }: Pick<MessageOptions, 'message' | 'onPress'> = message;
  const cramped = useCramped();
  const lines = message.type === 'info' && onPress ? NEWS_LINES : undefined;
  return (
    // The library's own touch handling reaches only a component that passes its props on.
    <Pressable
      role="alert"
      onPress={() => {
        hideMessage();
        onPress?.();
      }}
      style={[styles.toast, { marginTop: insets.top + BELOW_HEADER }]}
    >
      {message.type === 'success' && <Icon name="check-circle" color="green" />}
      {message.type === 'danger' && <Icon name="alert-circle" color="red" />}
      {message.type === 'info' && !cramped && (
        <Icon name="bell" color="amber" />
      )}
      <View style={styles.words}>
        <Text strong numberOfLines={lines}>
          {message.message}
        </Text>
        {message.description ? (
          <Text variant="small" color="secondary" numberOfLines={lines}>
            {message.description}
          </Text>
        ) : null}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: space.lg,
    padding: space.lg,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.lineStrong,
    backgroundColor: colors.raised,
    boxShadow: shadows.floating,
  },
  words: { flex: 1 },
});
