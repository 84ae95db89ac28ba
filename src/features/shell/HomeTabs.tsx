import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';

import { HOME_TABS } from '@/components/navigation/homeTabs';
import { PillTabBar } from '@/components/navigation/PillTabBar';

function renderTabBar(props: BottomTabBarProps) {
  return <PillTabBar {...props} />;
}

export function HomeTabs() {
  return (
    <Tabs backBehavior="history" tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {HOME_TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
