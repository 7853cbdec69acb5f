import { useTranslation } from 'react-i18next';
import { countFittingBeds, type FitCheck } from '../../../../domain/tools/fitCheck';
import { formatDayOrFullDate } from '../../../../shared/format/dateText';
import { formatHours } from '../../../../shared/format/measureText';
import { useAppState } from '../../../../shared/hooks/useAppContext';
import { AppText } from '../../../../shared/ui/AppText';
import { Card } from '../../../../shared/ui/Card';
import { IconDisc } from '../../../../shared/ui/IconDisc';
import { Notice } from '../../../../shared/ui/Notice';
import { Column, Row } from '../../../../shared/ui/Stack';
import { formatPeriodMonths } from '../../toolText';

const DISC_SIZE = 52;

/** Requires at least one bed. */
export function FitAnswer({ fitCheck }: { fitCheck: FitCheck }) {
  const { t } = useTranslation('tools');
  const today = useAppState((state) => state.today);
  const { bedFits, openSkyFit, period, nextWindowDate } = fitCheck;
  const count = countFittingBeds(fitCheck);
  const accent = count > 0 ? 'green' : 'orange';
  return (
    <>
      <Card accent={accent}>
        <Row gap="md" aria-live="polite">
          <IconDisc icon={count > 0 ? 'check-bold' : 'close-thick'} accent={accent} size={DISC_SIZE} />
          <Column isFlexible>
            <AppText variant="figure" role="heading">
              {t('fit.answer', { count })}
            </AppText>
            <AppText tone="secondary" numberOfLines={2}>
              {t(count > 0 ? 'fit.best' : 'fit.closest', { bed: bedFits[0].bed.name })}
            </AppText>
          </Column>
        </Row>
      </Card>
      {openSkyFit.verdict === 'tooShady' && (
        <Notice
          icon="weather-sunset"
          title={t('fit.lowSun.title')}
          message={t('fit.lowSun.message', {
            hours: formatHours(openSkyFit.meanEffHours),
            months: formatPeriodMonths(period),
          })}
        />
      )}
      {nextWindowDate !== null && (
        <Notice
          kind="warning"
          message={t('fit.outsideWindow', { date: formatDayOrFullDate(nextWindowDate, today) })}
        />
      )}
    </>
  );
}
