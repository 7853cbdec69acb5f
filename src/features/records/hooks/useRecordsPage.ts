import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppContext } from '../../../shared/hooks/useAppContext';
import type { PageParams } from '../../../shared/navigation/routes';
import { useConfirm } from '../../../shared/overlays/confirmation';
import { useSnackbar } from '../../../shared/overlays/snackbar';
import { shareBackup } from '../../../store/backupActions';
import { pickBackup, type StagedBackup } from '../../../store/backupReader';
import { exportCsv } from '../../../store/exportActions';
import { deleteAllData, restoreBackup } from '../../../store/restoreActions';
import { deleteTemporaryPath } from '../../../store/transferFiles';
import { useTransfer } from './useTransfer';

export function useRecordsPage(params: PageParams['Records']) {
  const { t } = useTranslation('backup');
  const appContext = useAppContext();
  const confirm = useConfirm();
  const { showMessage } = useSnackbar();
  const { status, runTransfer } = useTransfer();
  const [stagedBackup, setStagedBackup] = useState<StagedBackup | null>(null);

  function chooseBackup() {
    runTransfer('restore', async (context, onProgress) =>
      setStagedBackup(await pickBackup(context, onProgress)),
    );
  }

  function cancelRestore(backup: StagedBackup) {
    setStagedBackup(null);
    deleteTemporaryPath(appContext, backup.directory);
  }

  function confirmRestore(backup: StagedBackup) {
    setStagedBackup(null);
    runTransfer('restore', async (context, onProgress) => {
      const { arePreferencesApplied } = await restoreBackup(context, backup, onProgress);
      showMessage(t(arePreferencesApplied ? 'restore.done' : 'restore.doneWithoutPreferences'));
    });
  }

  async function requestDeletion() {
    const isConfirmed = await confirm({
      title: t('deleteAll.confirmTitle'),
      message: t('deleteAll.confirmMessage'),
      confirmLabel: t('deleteAll.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      runTransfer('deleteAll', async (context) => {
        await deleteAllData(context);
        showMessage(t('deleteAll.done'));
      });
    }
  }

  const startExport = () => runTransfer('csv', exportCsv);

  const startInitialAction = useEffectEvent(() => {
    if (params?.initialAction === 'exportCsv') {
      startExport();
    } else if (params?.initialAction === 'deleteAll') {
      requestDeletion();
    }
  });
  useEffect(() => startInitialAction(), []);

  return {
    status,
    stagedBackup,
    startExport,
    startBackup: () => runTransfer('backup', shareBackup),
    chooseBackup,
    cancelRestore,
    confirmRestore,
    requestDeletion,
  };
}
