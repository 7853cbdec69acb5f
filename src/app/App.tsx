import { useEffect, useState } from 'react';
import { preloadTimeFormat } from '../domain/sun/gardenClock';
import type { Services } from '../services/services';
import { createAppContext, type AppContext } from '../store/appContext';
import { loadStoredState } from '../store/loadActions';
import { AppProviders } from './AppProviders';
import { LoadGate } from './LoadGate';
import { RootNavigator } from './navigation/RootNavigator';
import { useAppLifecycle } from './useAppLifecycle';

export function AppRoot({ context }: { context: AppContext }) {
  useAppLifecycle(context);
  return (
    <AppProviders context={context}>
      <LoadGate>
        <RootNavigator />
      </LoadGate>
    </AppProviders>
  );
}

export function App({ services }: { services: Services }) {
  const [context] = useState(() => createAppContext(services));

  useEffect(() => {
    loadStoredState(context);
    // Runs while the settings are read on a native thread, and not when the Sun ribbon first opens.
    preloadTimeFormat();
  }, [context]);

  return <AppRoot context={context} />;
}
