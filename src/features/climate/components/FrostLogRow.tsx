import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { FrostBaseline } from '../../../domain/frost/frostBaseline';
import type { AssessedFrostLog, FrostLogStatus } from '../../../domain/frost/frostLogs';
import { formatFullDate } from '../../../shared/format/dateText';
import { ActionSheet, type SheetAction } from '../../../shared/overlays/ActionSheet';
import type { AccentName } from '../../../shared/theme/colors';
import { spacing } from '../../../shared/theme/metrics';
import { PressableCard } from '../../../shared/ui/Card';
import { Icon, type IconName } from '../../../shared/ui/Icon';
import { ListRow } from '../../../shared/ui/ListRow';
import { confirmFrostLog, deleteFrostLog } from '../../../store/frostActions';
import { useClimateAction } from '../hooks/useClimateAction';
import { FrostLogSheet } from './FrostLogSheet';

const STATUS_ICONS: Record<FrostLogStatus, { icon: IconName; accent: AccentName }> = {
  counted: { icon: 'snowflake-check', accent: 'green' },
  unconfirmed: { icon: 'snowflake-alert', accent: 'orange' },
  superseded: { icon: 'snowflake', accent: 'slate' },
  recordOnly: { icon: 'snowflake', accent: 'slate' },
};

interface FrostLogRowProps {
  baseline: FrostBaseline;
  entry: AssessedFrostLog;
}

export function FrostLogRow({ baseline, entry: { log, status } }: FrostLogRowProps) {
  const { t } = useTranslation(['climate', 'common']);
  const { runClimateAction } = useClimateAction();
  const [openSheet, setOpenSheet] = useState<'menu' | 'form' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const title = formatFullDate(log.date);
  const subtitle = t(`logs.${status}.${log.kind}`);

  const confirmAction: SheetAction = {
    title: t(`logs.confirm.${log.kind}`),
    icon: 'check',
    onPress: () => runClimateAction(t('logs.confirmed'), (context) => confirmFrostLog(context, log)),
  };
  const actions: SheetAction[] = [
    ...(status === 'unconfirmed' ? [confirmAction] : []),
    { title: t('common:edit'), icon: 'pencil-outline', onPress: () => setOpenSheet('form') },
    {
      title: t('common:delete'),
      icon: 'trash-can-outline',
      accent: 'red',
      onPress: () => runClimateAction(t('logs.deleted'), (context) => deleteFrostLog(context, log)),
    },
  ];

  return (
    <>
      <PressableCard label={`${title}, ${subtitle}`} onPress={() => setOpenSheet('menu')} style={styles.card}>
        <ListRow
          title={title}
          subtitle={subtitle}
          {...STATUS_ICONS[status]}
          trailing={<Icon name="dots-horizontal" tone="secondary" />}
        />
      </PressableCard>
      {openSheet === 'menu' && (
        <ActionSheet title={title} subtitle={subtitle} actions={actions} onClose={closeSheet} />
      )}
      {openSheet === 'form' && <FrostLogSheet baseline={baseline} log={log} onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.md } });
