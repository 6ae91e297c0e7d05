import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { FeedScreen } from '@/screens/feed/FeedScreen';
import { ListsScreen } from '@/screens/lists/ListsScreen';
import { MapScreen } from '@/screens/map/MapScreen';
import { ScanScreen } from '@/screens/scan/ScanScreen';
import { SearchScreen } from '@/screens/search/SearchScreen';

import { TabBar } from './TabBar';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Feed" component={FeedScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Scan" component={ScanScreen} />
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Lists" component={ListsScreen} />
    </Tab.Navigator>
  );
}
