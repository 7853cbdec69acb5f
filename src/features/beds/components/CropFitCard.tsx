import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { listUpcomingWindows, type CropFit, type SowingContext } from '../../../domain/sowing/cropOutlook';
import { isOpenAllYear } from '../../../domain/sowing/sowingOpportunity';
import { formatShortDay } from '../../../shared/format/dateText';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { formatSuitabilityReason } from '../../../shared/sowing/suitabilityText';
import { VerdictBadge } from '../../../shared/sowing/VerdictBadge';
import { AppText } from '../../../shared/ui/AppText';
import { Column, Row } from '../../../shared/ui/Stack';
import { formatSpokenDates, listKeyDates, type WindowDate } from '../windowDates';
import { CropCard } from './CropCard';
import { CropSeasonBar } from './CropSeasonBar';

function KeyDates({ dates }: { dates: readonly WindowDate[] }) {
  return (
    <Row isSpread isWrapping aria-hidden>
      {dates.map(({ label, date, accent }) => (
        <Column key={label}>
          <AppText variant="micro" tone={accent}>
            {label}
          </AppText>
          <AppText variant="bodyStrong">{formatShortDay(date)}</AppText>
        </Column>
      ))}
    </Row>
  );
}

interface CropFitCardProps {
  context: SowingContext;
  fit: CropFit;
  /** For search results, which mix verdicts. */
  hasBadge: boolean;
}

export const CropFitCard = memo(function CropFitCard({ context, fit, hasBadge }: CropFitCardProps) {
  const { t } = useTranslation('sowing');
  const today = useAppState((state) => state.today);
  const window = listUpcomingWindows(context, fit.crop, today).at(0);
  const isAllYear = window !== undefined && isOpenAllYear(window);
  const dates = window ? listKeyDates(fit.crop, window) : [];
  const reason = formatSuitabilityReason(fit);
  const spokenDates = isAllYear ? t('crop.allYear') : formatSpokenDates(dates);
  return (
    <CropCard
      fit={fit}
      spokenSummary={hasBadge ? `${t(`verdicts.${fit.verdict}`)}, ${reason}` : reason}
      summary={
        <>
          {hasBadge && (
            <Row>
              <VerdictBadge verdict={fit.verdict} />
            </Row>
          )}
          <AppText variant="caption" tone="secondary">
            {reason}
          </AppText>
        </>
      }
    >
      {window && (
        <Column gap="sm">
          <CropSeasonBar context={context} crop={fit.crop} label={`${fit.crop.name}: ${spokenDates}`} />
          {isAllYear ? <AppText variant="label">{t('crop.allYear')}</AppText> : <KeyDates dates={dates} />}
        </Column>
      )}
    </CropCard>
  );
});
