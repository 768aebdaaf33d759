import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';

import { useIsTablet } from '@/hooks/ui/useIsTablet';

import { TabButton } from './tabButton';
import { TABS } from './tabs';

const RAIL_WIDTH = 96;

/** A bar along the bottom of a phone, and a rail along the side of a tablet. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const isTablet = useIsTablet();
  const railStyle = {
    width: RAIL_WIDTH + insets.left,
    paddingLeft: insets.left,
    paddingTop: insets.top + 16,
    gap: 12,
  };
  const barStyle = {
    flexDirection: 'row',
    paddingLeft: insets.left + 6,
    paddingRight: insets.right + 6,
    paddingBottom: insets.bottom,
  } as const;

  return (
    <View role="tablist" className="bg-surface" style={isTablet ? railStyle : barStyle}>
      {TABS.map(({ name, label, icon }) => {
        const route = state.routes.find((candidate) => candidate.name === name);
        if (!route) return null;
        const isSelected = route === state.routes[state.index];

        const selectTab = () => {
          // Lists listen for this event to scroll to the top on a second press.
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
      })}
    </View>
  );
}
