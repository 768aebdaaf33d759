import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from '@/components/navigation/tabBar';
import { TABS } from '@/components/navigation/tabs';
import { InsetOverrides } from '@/components/ui/insetOverrides';
import { useLibraryQuery } from '@/hooks/library/useLibraryQuery';
import { useIsTablet } from '@/hooks/ui/useIsTablet';
import { colors } from '@/lib/theme/colors';

export default function TabsLayout() {
  const isTablet = useIsTablet();
  // Keeps the stored Library current before its tab is first opened, which may happen offline.
  useLibraryQuery({ view: 'saved', query: '' });

  return (
    <InsetOverrides edge={isTablet ? 'left' : 'bottom'}>
      <Tabs
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{
          headerShown: false,
          tabBarPosition: isTablet ? 'left' : 'bottom',
          sceneStyle: { backgroundColor: colors.background },
        }}
      >
        {TABS.map(({ name, label }) => (
          <Tabs.Screen key={name} name={name} options={{ title: label }} />
        ))}
      </Tabs>
    </InsetOverrides>
  );
}
