import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppState } from '../../../shared/hooks/useAppContext';
import type { PageProps } from '../../../shared/navigation/routes';
import { AppText } from '../../../shared/ui/AppText';
import { Card } from '../../../shared/ui/Card';
import { Screen, ScreenScrollView } from '../../../shared/ui/Screen';
import { selectHasGarden } from '../../../store/gardenSelectors';
import { RecordCounts } from '../components/RecordCounts';
import { RestoreSheet } from '../components/RestoreSheet';
import { TransferCard } from '../components/TransferCard';
import { useRecordsPage } from '../hooks/useRecordsPage';

/** Before onboarding there is nothing to save or delete, so the page only restores. */
export function RecordsPage({ route }: PageProps<'Records'>) {
  const { t } = useTranslation('backup');
  const records = useAppState((state) => state.records);
  // Read once, so that a restore during onboarding does not add cards while the page closes.
  const [hasGarden] = useState(useAppState(selectHasGarden));
  const { status, stagedBackup, ...actions } = useRecordsPage(route.params);

  return (
    <Screen title={t(hasGarden ? 'title' : 'restoreTitle')}>
      <ScreenScrollView>
        {hasGarden && (
          <>
            <Card>
              <AppText>{t('intro')}</AppText>
              <RecordCounts records={records} />
            </Card>
            <TransferCard kind="backup" status={status} onStart={actions.startBackup} />
            <TransferCard kind="csv" status={status} onStart={actions.startExport} />
          </>
        )}
        <TransferCard kind="restore" status={status} onStart={actions.chooseBackup} />
        {hasGarden && <TransferCard kind="deleteAll" status={status} onStart={actions.requestDeletion} />}
      </ScreenScrollView>
      {stagedBackup && (
        <RestoreSheet
          backup={stagedBackup}
          isReplacing={hasGarden}
          onConfirm={() => actions.confirmRestore(stagedBackup)}
          onCancel={() => actions.cancelRestore(stagedBackup)}
        />
      )}
    </Screen>
  );
}
