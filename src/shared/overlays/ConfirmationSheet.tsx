import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AppText } from '../ui/AppText';
import { useOverlayStore } from './overlayStore';
import { Sheet } from './Sheet';

export function ConfirmationSheet() {
  const { t } = useTranslation();
  const store = useOverlayStore();
  const confirmation = useStore(store, (state) => state.confirmation);
  if (!confirmation) {
    return null;
  }

  const { title, message, confirmLabel, cancelLabel = t('cancel'), isDestructive, resolve } = confirmation;
  function submitAnswer(isConfirmed: boolean) {
    store.setState({ confirmation: null });
    resolve(isConfirmed);
  }

  return (
    <Sheet
      title={title}
      onClose={() => submitAnswer(false)}
      actions={[
        { label: cancelLabel, variant: 'secondary', onPress: () => submitAnswer(false) },
        {
          label: confirmLabel,
          variant: isDestructive ? 'danger' : 'primary',
          onPress: () => submitAnswer(true),
        },
      ]}
    >
      <AppText tone="secondary">{message}</AppText>
    </Sheet>
  );
}
