import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { PageName, PageParams } from '../../shared/navigation/routes';
import { DeferredMount } from '../../shared/ui/DeferredMount';
import { MODAL_PAGE_NAMES, PAGE_LOADERS } from './pages';

const Stack = createNativeStackNavigator<PageParams>();
const PAGE_NAMES = Object.keys(PAGE_LOADERS) as PageName[];

export function PageStack({ firstPageName }: { firstPageName: PageName }) {
  return (
    <Stack.Navigator
      initialRouteName={firstPageName}
      // React Navigation renders a change of page in one task, so the page follows it while it slides in.
      // A first page does not slide in, and its empty frame would show as a flash.
      screenLayout={({ route, children }) =>
        route.name === firstPageName ? children : <DeferredMount>{children}</DeferredMount>
      }
      screenOptions={({ route }) => ({
        headerShown: false,
        animation: MODAL_PAGE_NAMES.has(route.name) ? 'slide_from_bottom' : 'default',
        // The iOS swipe from anywhere on the page would compete with the sliders and the plan's drag.
        fullScreenGestureEnabled: false,
      })}
    >
      {PAGE_NAMES.map((name) => (
        <Stack.Screen key={name} name={name} getComponent={PAGE_LOADERS[name] as () => ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
