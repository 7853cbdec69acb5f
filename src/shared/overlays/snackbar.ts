import { useMemo } from 'react';
import { useOverlayStore, type SnackbarAction } from './overlayStore';

export function useSnackbar() {
  const store = useOverlayStore();
  return useMemo(
    () => ({
      showMessage: (text: string, action?: SnackbarAction) =>
        store.setState({ snackbar: { text, action, isError: false } }),
      showError: (text: string) => store.setState({ snackbar: { text, isError: true } }),
    }),
    [store],
  );
}
