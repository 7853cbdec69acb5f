import { useTranslation } from 'react-i18next';
import { toIsoDate } from '../../../domain/dates/isoDate';
import { formatFullDate } from '../../../shared/format/dateText';
import { Sheet } from '../../../shared/overlays/Sheet';
import { ListRow } from '../../../shared/ui/ListRow';
import { Notice } from '../../../shared/ui/Notice';
import type { StagedBackup } from '../../../store/backupReader';
import { RecordCounts } from './RecordCounts';

interface RestoreSheetProps {
  backup: StagedBackup;
  isReplacing: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function RestoreSheet({
  backup: { records, manifest },
  isReplacing,
  onConfirm,
  onCancel,
}: RestoreSheetProps) {
  const { t } = useTranslation(['backup', 'common']);
  const savedDate = formatFullDate(toIsoDate(new Date(manifest.createdAt)));
  return (
    <Sheet
      title={t('restore.confirmTitle')}
      onClose={onCancel}
      actions={[
        { label: t('common:cancel'), variant: 'secondary', onPress: onCancel },
        isReplacing
          ? { label: t('restore.confirmReplace'), variant: 'danger', onPress: onConfirm }
          : { label: t('restore.confirm'), onPress: onConfirm },
      ]}
    >
      <ListRow
        icon="map-marker-outline"
        title={records.gardens[0].name}
        subtitle={t('restore.savedOn', { date: savedDate })}
      />
      <RecordCounts records={records} />
      {isReplacing && <Notice kind="warning" message={t('restore.replaceWarning')} />}
    </Sheet>
  );
}
