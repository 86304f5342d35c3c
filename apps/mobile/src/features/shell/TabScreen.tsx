import { links } from '@yvo/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomClearance } from '@/components/ui/bottomClearance';
import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCramped } from '@/components/ui/useCramped';
import { colors, sizes, space } from '@/constants/tokens';
import { NearbyBanner } from '@/features/check-in/NearbyBanner';
import { useUnreadCount } from '@/stores/notifications';
import { OfflineStrip } from './OfflineStrip';
import { tabBarLift } from './tabBarLift';

interface Props {
  title: string;
  /** Round buttons, before the bell. */
  actions?: ReactNode;
  /** Runs edge to edge and under the tab bar. `List` and `ScrollBody` leave room for it; other content uses `useBottomClearance`. */
  children: ReactNode;
}

export function TabScreen({ title, actions, children }: Props) {
  const insets = useSafeAreaInsets();
  const cramped = useCramped();
  return (
    <View role="main" style={[styles.screen, { paddingTop: insets.top }]}>
      <Inline style={styles.header}>
        <Text
          role="heading"
          variant="title"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={cramped ? 1 : undefined}
          style={styles.grow}
        >
          {title}
        </Text>
        {actions}
        <Bell />
      </Inline>
      <OfflineStrip />
      <NearbyBanner />
      <BottomClearance value={tabBarLift(insets) + sizes.tabBar}>
        <View style={styles.grow}>{children}</View>
      </BottomClearance>
    </View>
  );
}

function Bell() {
  const unread = useUnreadCount();
  return (
    <IconButton
      icon="bell"
      label={unread > 0 ? `Notifications, ${unread} unread` : 'Notifications'}
      count={unread}
      onPress={() => router.push(links.notifications)}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
  grow: { flex: 1 },
});
