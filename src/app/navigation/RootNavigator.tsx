import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useDeferredValue, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useAppContext } from '../../shared/hooks/useAppContext';
import { useTheme } from '../../shared/theme/theme';
import { refreshToday } from '../../store/loadActions';
import { PageStack } from './PageStack';
import { TabNavigator } from './TabNavigator';

function useNavigationTheme() {
  const { scheme, colors } = useTheme();
  return useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, scheme]);
}

/** Onboarding, a restore and deleting all data each change it; no open page outlives them. */
function usePhotoDirectory(): string | undefined {
  const { store } = useAppContext();
  // `useStore` unmounts the pages at once, before one can render without its garden.
  const photoDirectory = useStore(store, (state) => state.records.gardens[0]?.photoDirectory);
  // Onboarding requires no garden, so it can stay until the tabs have rendered in a transition.
  const isOnboarding = useDeferredValue(photoDirectory === undefined);
  return isOnboarding ? undefined : photoDirectory;
}

export function RootNavigator() {
  const context = useAppContext();
  const photoDirectory = usePhotoDirectory();
  const hasGarden = photoDirectory !== undefined;
  const navigation = useNavigationContainerRef();

  useEffect(() => {
    if (!hasGarden) {
      return;
    }
    return context.services.reminderScheduler.subscribeToReminderTaps(() => {
      refreshToday(context);
      const params = { date: context.store.getState().today };
      navigation.navigate('CalendarTab', { screen: 'Calendar', params, pop: true });
    });
  }, [context, hasGarden, navigation]);

  return (
    <NavigationContainer
      key={photoDirectory}
      ref={navigation}
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}
    >
      {hasGarden ? <TabNavigator /> : <PageStack firstPageName="Onboarding" />}
    </NavigationContainer>
  );
}
