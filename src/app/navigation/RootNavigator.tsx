import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useAppContext, useAppState } from '../../shared/hooks/useAppContext';
import { useTheme } from '../../shared/theme/theme';
import { selectHasGarden } from '../../store/gardenSelectors';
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

export function RootNavigator() {
  const context = useAppContext();
  const hasGarden = useAppState(selectHasGarden);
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
    // The key discards the navigation state when onboarding ends or all data is deleted.
    <NavigationContainer
      key={String(hasGarden)}
      ref={navigation}
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}
    >
      {hasGarden ? <TabNavigator /> : <PageStack firstPageName="Onboarding" />}
    </NavigationContainer>
  );
}
