import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { TabParams } from '../../shared/navigation/routes';
import { PageStack } from './PageStack';
import { TabBar } from './TabBar';
import { TABS } from './tabs';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      {TABS.map(({ name, firstPageName }) => (
        <Tabs.Screen key={name} name={name}>
          {() => <PageStack firstPageName={firstPageName} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
