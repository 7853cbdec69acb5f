import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Harvest } from '../../../domain/records/planting';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { formatHarvestTotals } from '../../../shared/plantings/harvestText';
import { AppText } from '../../../shared/ui/AppText';
import { Button } from '../../../shared/ui/Button';
import { Card } from '../../../shared/ui/Card';
import { Column } from '../../../shared/ui/Stack';
import { ToolLinkRow } from './ToolLinkRow';

export function HarvestTotalCard({ harvests, onAdd }: { harvests: readonly Harvest[]; onAdd(): void }) {
  const { t } = useTranslation('plantings');
  const navigation = useNavigation();
  const units = useAppState((state) => state.settings.units);
  return (
    <Card>
      {harvests.length === 0 ? (
        <AppText tone="secondary">{t('harvest.empty')}</AppText>
      ) : (
        <Column>
          <AppText variant="figure">{formatHarvestTotals(harvests, units)}</AppText>
          <AppText variant="caption" tone="secondary">
            {t('harvest.total', { count: harvests.length })}
          </AppText>
        </Column>
      )}
      <Button icon="plus" label={t('harvest.add')} onPress={onAdd} />
      {harvests.length > 0 && (
        <ToolLinkRow feature="leaderboard" onPress={() => navigation.navigate('Leaderboard')} />
      )}
    </Card>
  );
}
