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
      // No `freezeOnBlur`: a frozen tab renders every missed change in the task that shows it again.
      screenOptions={{ headerShown: false }}
    >
      {TABS.map(({ name, firstPageName }) => (
        <Tabs.Screen key={name} name={name}>
          {() => <PageStack firstPageName={firstPageName} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
