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
    // JavaScript is idle while the database opens on its own thread.
    preloadTimeFormat();
  }, [context]);

  return <AppRoot context={context} />;
}
