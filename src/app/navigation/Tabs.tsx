import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { ArchiveScreen } from '@/features/archive/screens/ArchiveScreen';
import { SparksScreen } from '@/features/sparks/screens/SparksScreen';
import { StoryholdersScreen } from '@/features/storyholders/screens/StoryholdersScreen';
import type { TabRoutes } from '@/lib/routes';
import { Coverable } from './Coverable';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <Coverable>{children}</Coverable>}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Archive" component={ArchiveScreen} />
      <Tab.Screen name="Storyholders" component={StoryholdersScreen} />
      <Tab.Screen name="Sparks" component={SparksScreen} />
    </Tab.Navigator>
  );
}
