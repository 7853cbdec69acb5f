import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getEstimatePrecision } from '../../../domain/frost/climateFigures';
import { getLoggingStage } from '../../../domain/frost/frostOutlook';
import { hasOwnFrostDates } from '../../../domain/frost/ownFrostDates';
import type { ClimateReport } from '../../../domain/frost/resolveGardenClimate';
import type { Garden } from '../../../domain/records/garden';
import { spacing } from '../../../shared/theme/metrics';
import { AppText } from '../../../shared/ui/AppText';
import { Button } from '../../../shared/ui/Button';
import { Column } from '../../../shared/ui/Stack';
import { OwnDatesSheet } from './OwnDatesSheet';

interface FrostSourceNoticeProps {
  garden: Garden;
  report: ClimateReport;
}

function getSourceNames({ ownSpringMedian, ownAutumnMedian }: Garden, { climate, outlooks }: ClimateReport) {
  if (getLoggingStage(outlooks) === 'complete') {
    return ['logged'] as const;
  }
  if (ownSpringMedian && ownAutumnMedian) {
    return ['own'] as const;
  }
  const estimateName = climate.frostDates ? getEstimatePrecision(climate) : 'undated';
  if (ownSpringMedian || ownAutumnMedian) {
    return [estimateName, ownSpringMedian ? 'ownSpring' : 'ownAutumn'] as const;
  }
  return [estimateName] as const;
}

/** Says where the dates come from, and opens the form for the gardener's own. */
export function FrostSourceNotice({ garden, report }: FrostSourceNoticeProps) {
  const { t } = useTranslation('climate');
  const [isFormOpen, setIsFormOpen] = useState(false);
  return (
    <Column style={styles.notice}>
      <AppText variant="caption" tone="secondary" align="center">
        {getSourceNames(garden, report)
          .map((name) => t(`source.${name}`))
          .join(' ')}
      </AppText>
      <Button
        variant="text"
        icon="pencil-outline"
        label={t(hasOwnFrostDates(garden) ? 'ownDates.edit' : 'ownDates.add')}
        onPress={() => setIsFormOpen(true)}
      />
      {isFormOpen && <OwnDatesSheet garden={garden} report={report} onClose={() => setIsFormOpen(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'center', marginBottom: -spacing.sm, paddingHorizontal: spacing.xs },
});
