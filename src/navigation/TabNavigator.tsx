import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { OutfitsScreen } from '../screens/outfits/OutfitsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StatsScreen } from '../screens/stats/StatsScreen';
import { WardrobeScreen } from '../screens/wardrobe/WardrobeScreen';
import { FloatingTabBar } from './FloatingTabBar';
import type { TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps) {
  return <FloatingTabBar {...props} />;
}

export function TabNavigator() {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Wardrobe" component={WardrobeScreen} />
      <Tabs.Screen name="Outfits" getComponent={() => OutfitsScreen} />
      <Tabs.Screen name="Stats" getComponent={() => StatsScreen} />
      <Tabs.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tabs.Navigator>
  );
}
