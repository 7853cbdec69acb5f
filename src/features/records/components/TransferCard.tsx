import { useTranslation } from 'react-i18next';
import type { AccentName } from '../../../shared/theme/colors';
import { AppText } from '../../../shared/ui/AppText';
import { Button, type ButtonProps } from '../../../shared/ui/Button';
import { Card } from '../../../shared/ui/Card';
import type { IconName } from '../../../shared/ui/Icon';
import { ListRow } from '../../../shared/ui/ListRow';
import { Notice } from '../../../shared/ui/Notice';
import { ProgressBar } from '../../../shared/ui/ProgressBar';
import { Column } from '../../../shared/ui/Stack';
import { SIZE_LIMITS, type TransferKind, type TransferStatus } from '../hooks/useTransfer';

const APPEARANCES: Record<
  TransferKind,
  { icon: IconName; accent: AccentName; variant: ButtonProps['variant'] }
> = {
  backup: { icon: 'archive-arrow-up-outline', accent: 'green', variant: 'primary' },
  csv: { icon: 'table-large', accent: 'yellow', variant: 'secondary' },
  restore: { icon: 'backup-restore', accent: 'blue', variant: 'secondary' },
  deleteAll: { icon: 'delete-outline', accent: 'red', variant: 'danger' },
};

interface TransferCardProps {
  kind: TransferKind;
  /** The page's one transfer, which may be another card's. */
  status: TransferStatus | null;
  onStart(): void;
}

export function TransferCard({ kind, status, onStart }: TransferCardProps) {
  const { t } = useTranslation('backup');
  const { icon, accent, variant } = APPEARANCES[kind];
  const ownStatus = status?.kind === kind ? status : null;

  return (
    <Card>
      <ListRow
        icon={icon}
        accent={accent}
        title={t(`${kind}.title`)}
        subtitle={t(`${kind}.description`, SIZE_LIMITS)}
      />
      {ownStatus?.state === 'failed' && <Notice kind="error" message={ownStatus.message} />}
      {ownStatus?.state === 'running' ? (
        <Column gap="sm">
          <AppText variant="label">{t(`${kind}.progress`)}</AppText>
          <ProgressBar label={t(`${kind}.progress`)} fraction={ownStatus.fraction} />
        </Column>
      ) : (
        <Button
          label={t(`${kind}.action`)}
          variant={variant}
          isDisabled={status?.state === 'running'}
          onPress={onStart}
        />
      )}
    </Card>
  );
}
