import { createContext, useContext } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface SnackbarAction {
  label: string;
  onPress(): void;
}

export interface SnackbarMessage {
  text: string;
  isError: boolean;
  action?: SnackbarAction;
}

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface OverlayState {
  snackbar: SnackbarMessage | null;
  confirmation: (ConfirmationRequest & { resolve(isConfirmed: boolean): void }) | null;
  /** The open sheets, the top one last. */
  sheetIds: string[];
}

export function createOverlayStore(): StoreApi<OverlayState> {
  return createStore<OverlayState>(() => ({ snackbar: null, confirmation: null, sheetIds: [] }));
}

export const OverlayStoreContext = createContext<StoreApi<OverlayState> | null>(null);

export function useOverlayStore(): StoreApi<OverlayState> {
  const store = useContext(OverlayStoreContext);
  if (!store) {
    throw new Error('useOverlayStore requires an OverlayProvider');
  }
  return store;
}
