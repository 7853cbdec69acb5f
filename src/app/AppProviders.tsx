import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { i18n } from '../i18n/i18n';
import { AppReactContext } from '../shared/hooks/useAppContext';
import { OverlayProvider } from '../shared/overlays/OverlayProvider';
import type { AppContext } from '../store/appContext';
import { ErrorBoundary } from './ErrorBoundary';
import { ThemeProvider } from './ThemeProvider';

export function AppProviders({ context, children }: { context: AppContext; children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <AppReactContext value={context}>
            <ThemeProvider>
              <ErrorBoundary>
                <OverlayProvider>{children}</OverlayProvider>
              </ErrorBoundary>
            </ThemeProvider>
          </AppReactContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
