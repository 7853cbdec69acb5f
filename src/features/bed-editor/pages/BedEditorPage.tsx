import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { canAddBed } from '../../../domain/beds/bedDraft';
import { MAX_BED_COUNT } from '../../../domain/records/limits';
import { createRecordId } from '../../../domain/records/recordId';
import { useAppContext } from '../../../shared/hooks/useAppContext';
import type { PageProps } from '../../../shared/navigation/routes';
import { ModalPage } from '../../../shared/overlays/ModalPage';
import { StateCard } from '../../../shared/ui/StateCard';
import { BedEditor } from '../components/BedEditor';

export function BedEditorPage({ route }: PageProps<'BedEditor'>) {
  const { t } = useTranslation('bedEditor');
  const { store } = useAppContext();
  const isNewBed = route.params === undefined;
  const [bedId] = useState(() => route.params?.bedId ?? createRecordId());
  // Read once, so that saving the last allowed bed does not replace the form while the page closes.
  const [isGardenFull] = useState(() => !canAddBed(store.getState().records.beds.length));

  if (isNewBed && isGardenFull) {
    return (
      <ModalPage title={t('newTitle')}>
        <StateCard
          icon="sprout-outline"
          title={t('limit.title')}
          message={t('limit.message', { max: MAX_BED_COUNT })}
        />
      </ModalPage>
    );
  }
  return <BedEditor bedId={bedId} isNewBed={isNewBed} />;
}
