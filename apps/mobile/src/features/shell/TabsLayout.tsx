import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, shadows, sizes, space } from '@/constants/tokens';
import { RouteFrame } from './RouteFrame';
import { tabBarLift } from './tabBarLift';

const TABS = [
  { name: 'discover', label: 'Discover', icon: 'compass' },
  { name: 'calendar', label: 'Calendar', icon: 'calendar' },
  { name: 'feed', label: 'Feed', icon: 'users' },
  { name: 'shop', label: 'Shop', icon: 'gift' },
  { name: 'me', label: 'Me', icon: 'user' },
] as const;

export function TabsLayout() {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <RouteFrame>{children}</RouteFrame>}
      screenOptions={{ headerShown: false }}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const current = state.routes[state.index]?.name;
  return (
    <View
      role="navigation"
      style={[styles.bar, { bottom: tabBarLift(insets) }]}
    >
      <View role="tablist" aria-label="Sections" style={styles.tabs}>
        {TABS.map(({ name, label, icon }) => {
          const selected = name === current;
          const ink = selected ? 'amber' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              label={label}
              aria-selected={selected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon name={icon} size={20} color={ink} />
              <Text
                variant="tiny"
                color={ink}
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
              >
                {label}
              </Text>
              <View style={[styles.dot, selected && styles.lit]} />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: sizes.tabBarInset,
    right: sizes.tabBarInset,
    height: sizes.tabBar,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  tabs: { flex: 1, flexDirection: 'row', paddingHorizontal: 6 },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingTop: space.xs,
  },
  dot: { width: 4, height: 4, borderRadius: radii.pill },
  lit: { backgroundColor: colors.amber },
});
