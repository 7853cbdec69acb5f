import { useState, type ReactNode } from 'react';
import { Portal } from 'react-native-paper';
import { useStore } from 'zustand';
import { Column } from '../ui/Stack';
import { ConfirmationSheet } from './ConfirmationSheet';
import { createOverlayStore, OverlayStoreContext } from './overlayStore';
import { SnackbarHost } from './SnackbarHost';

/** Layers, bottom to top: the pages, the sheets, the snackbar. */
export function OverlayProvider({ children }: { children: ReactNode }) {
  const [store] = useState(createOverlayStore);
  const hasOpenSheet = useStore(store, ({ sheetIds }) => sheetIds.length > 0);
  return (
    <OverlayStoreContext value={store}>
      <Portal.Host>
        <Column isFlexible collapsable={false} aria-hidden={hasOpenSheet}>
          {children}
        </Column>
        <ConfirmationSheet />
      </Portal.Host>
      <SnackbarHost />
    </OverlayStoreContext>
  );
}
