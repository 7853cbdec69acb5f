import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { TabParams } from '../../shared/navigation/routes';
import { PageStack } from './PageStack';
import { TabBar } from './TabBar';
import { TABS } from './tabs';
import { TabTheme } from './TabTheme';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      // No `freezeOnBlur`: a frozen tab renders every missed change in the task that shows it again.
      screenOptions={{ headerShown: false }}
    >
      {TABS.map(({ name, firstPageName }, tabIndex) => (
        <Tabs.Screen key={name} name={name}>
          {() => (
            <TabTheme tabIndex={tabIndex}>
              <PageStack firstPageName={firstPageName} />
            </TabTheme>
          )}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
