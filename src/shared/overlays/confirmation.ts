import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlayStore, type ConfirmationRequest } from './overlayStore';

/** Returns a function that asks the gardener and resolves with the answer. */
export function useConfirm(): (request: ConfirmationRequest) => Promise<boolean> {
  const store = useOverlayStore();
  return useCallback(
    (request) => new Promise((resolve) => store.setState({ confirmation: { ...request, resolve } })),
    [store],
  );
}

export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
}
