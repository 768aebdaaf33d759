import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { ScrollView, View } from 'react-native';

import { useIsTablet } from '@/hooks/ui/useIsTablet';

import { TabButton } from './tabButton';
import { TABS } from './tabs';

const RAIL_WIDTH = 96;

/** A bar along the bottom of a narrow window, and a rail along the side of a wide one. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const isTablet = useIsTablet();

  const buttons = TABS.map(({ name, label, icon }) => {
    const route = state.routes.find((candidate) => candidate.name === name);
    if (!route) return null;
    const isSelected = route === state.routes[state.index];

    const selectTab = () => {
      // `ScreenList` listens for this event to scroll to the top on a second press.
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (!isSelected) navigation.navigate(route.name, route.params);
    };

    return (
      <TabButton
        key={name}
        label={label}
        icon={icon}
        isSelected={isSelected}
        onPress={selectTab}
        className={isTablet ? undefined : 'flex-1'}
      />
    );
  });

  if (isTablet) {
    return (
      <View
        className="bg-surface"
        style={{
          width: RAIL_WIDTH + insets.left,
          paddingLeft: insets.left,
          paddingTop: insets.top,
        }}
      >
        {/* A phone in landscape also gets the rail, and may be shorter than the five tabs. */}
        <ScrollView
          role="tablist"
          alwaysBounceVertical={false}
          contentContainerStyle={{ gap: 4, paddingTop: 8, paddingBottom: insets.bottom }}
        >
          {buttons}
        </ScrollView>
      </View>
    );
  }
  return (
    <View
      role="tablist"
      className="flex-row bg-surface"
      style={{
        paddingLeft: insets.left + 6,
        paddingRight: insets.right + 6,
        paddingBottom: insets.bottom,
      }}
    >
      {buttons}
    </View>
  );
}
