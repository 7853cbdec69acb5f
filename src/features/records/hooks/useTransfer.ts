import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackupError,
  BYTES_PER_MEGABYTE,
  MAX_BACKUP_BYTE_COUNT,
  MAX_JSON_BYTE_COUNT,
} from '../../../domain/backup/backupFormat';
import { roundToDecimals } from '../../../domain/units/measures';
import type { ProgressListener } from '../../../services/archiver';
import { useAppContext } from '../../../shared/hooks/useAppContext';
import type { AppContext } from '../../../store/appContext';

export const SIZE_LIMITS = {
  maxGigabytes: MAX_BACKUP_BYTE_COUNT / BYTES_PER_MEGABYTE / 1000,
  maxRecordsMegabytes: MAX_JSON_BYTE_COUNT / BYTES_PER_MEGABYTE,
};

export type TransferKind = 'csv' | 'backup' | 'restore' | 'deleteAll';

export type TransferStatus =
  | { kind: TransferKind; state: 'running'; fraction: number }
  | { kind: TransferKind; state: 'failed'; message: string };

type TransferWork = (context: AppContext, onProgress: ProgressListener) => Promise<void>;

/** Runs one transfer at a time, and keeps its progress or the cause of its failure. */
export function useTransfer() {
  const { t } = useTranslation('backup');
  const context = useAppContext();
  const [status, setStatus] = useState<TransferStatus | null>(null);
  const shownFraction = useRef<number | null>(null);

  async function runTransfer(kind: TransferKind, work: TransferWork): Promise<void> {
    if (shownFraction.current !== null) {
      return;
    }
    // Whole percentages limit a transfer to about a hundred renders.
    function showProgress(exactFraction: number) {
      const fraction = roundToDecimals(exactFraction, 2);
      if (fraction !== shownFraction.current) {
        shownFraction.current = fraction;
        setStatus({ kind, state: 'running', fraction });
      }
    }

    showProgress(0);
    try {
      await work(context, showProgress);
      setStatus(null);
    } catch (error) {
      const message =
        error instanceof BackupError ? t(`refusals.${error.code}`, SIZE_LIMITS) : t(`${kind}.failed`);
      setStatus({ kind, state: 'failed', message });
    } finally {
      shownFraction.current = null;
    }
  }

  return { status, runTransfer };
}
