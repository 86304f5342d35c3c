import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, space } from '@/constants/tokens';
import { goBack } from '@/lib/goBack';
import { useArrived } from './Arrival';
import { BottomClearance } from './bottomClearance';
import { IconButton } from './IconButton';
import { KeyboardSafe } from './KeyboardSafe';
import { ScrollBody } from './ScrollBody';
import { Inline, Stack } from './Stack';
import { Text } from './Text';

/** What the app shows under every header: the offline strip. */
export const UnderHeader = createContext<ReactNode>(null);

interface HeaderProps {
  title?: string;
  /** Stands in the title's place. */
  middle?: ReactNode;
  /** The round button on the left. */
  leave?: 'back' | 'close' | 'none';
  onLeave?: () => void;
  /** Round buttons on the right. */
  actions?: ReactNode;
}

interface Props extends HeaderProps {
  /** For a screen that has neither a title nor a way back. */
  headless?: boolean;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False for a body that scrolls by itself, such as a `List`. It then has no gutter. */
  scroll?: boolean;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** Any screen that is not a tab. */
export function Screen({
  headless,
  footer,
  scroll = true,
  onRefresh,
  children,
  ...header
}: Props) {
  const insets = useSafeAreaInsets();
  const underHeader = use(UnderHeader);
  const arrived = useArrived();
  return (
    <View role="main" style={styles.screen}>
      <KeyboardSafe>
        <View style={{ height: insets.top + space.md }} />
        {!headless && <Header {...header} />}
        {underHeader}
        <BottomClearance value={footer ? 0 : insets.bottom}>
          <View style={styles.grow}>
            {scroll ? (
              <ScrollBody onRefresh={onRefresh}>{children}</ScrollBody>
            ) : (
              children
            )}
          </View>
        </BottomClearance>
        {footer && arrived ? (
          <Stack
            gap="sm"
            style={[
              styles.footer,
              { paddingBottom: Math.max(insets.bottom, space.gutter) },
            ]}
          >
            {footer}
          </Stack>
        ) : null}
      </KeyboardSafe>
    </View>
  );
}

function Header({
  title,
  middle,
  leave = 'back',
  onLeave = goBack,
  actions,
}: HeaderProps) {
  return (
    <Inline style={styles.header}>
      <View style={styles.side}>
        {leave !== 'none' && (
          <IconButton
            icon={leave === 'back' ? 'arrow-left' : 'x'}
            label={leave === 'back' ? 'Back' : 'Close'}
            onPress={onLeave}
          />
        )}
      </View>
      <View style={styles.grow}>
        {title ? (
          <Text role="heading" variant="subheading" center numberOfLines={2}>
            {title}
          </Text>
        ) : (
          middle
        )}
      </View>
      <Inline style={styles.side}>{actions}</Inline>
    </Inline>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    paddingHorizontal: space.gutter,
    paddingBottom: space.sm,
  },
  side: { minWidth: sizes.target, minHeight: sizes.target },
  grow: { flex: 1 },
  footer: { paddingHorizontal: space.gutter, paddingTop: space.md },
});
