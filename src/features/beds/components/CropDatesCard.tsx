import { useTranslation } from 'react-i18next';
import type { Crop } from '../../../domain/records/crop';
import { listUpcomingWindows, type SowingContext } from '../../../domain/sowing/cropOutlook';
import { isOpenAllYear } from '../../../domain/sowing/sowingOpportunity';
import type { SowingWindow } from '../../../domain/sowing/sowingWindow';
import { formatDayOrFullDate } from '../../../shared/format/dateText';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { AppText } from '../../../shared/ui/AppText';
import { Card } from '../../../shared/ui/Card';
import { CardTitle } from '../../../shared/ui/CardTitle';
import { Column } from '../../../shared/ui/Stack';
import { formatSowingBasis } from '../basisText';
import { formatSpokenDates, listAllDates } from '../windowDates';
import { CropSeasonBar } from './CropSeasonBar';
import { ValueRow } from './ValueRow';

function WindowDates({ crop, window, isFirst }: { crop: Crop; window: SowingWindow; isFirst: boolean }) {
  const { t } = useTranslation('sowing');
  const today = useAppState((state) => state.today);
  const isOpen = (window.indoorStartDate ?? window.outdoorDate) <= today;
  const closedTitle = isFirst ? t('crop.nextWindow') : t('crop.laterWindow');
  return (
    <Column gap="sm">
      <AppText variant="overline" tone={isOpen ? 'green' : 'secondary'}>
        {isOpen ? t('crop.openWindow') : closedTitle}
      </AppText>
      {listAllDates(crop, window).map(({ label, date, accent }) => (
        <ValueRow key={label} label={label} labelTone={accent} value={formatDayOrFullDate(date, today)} />
      ))}
    </Column>
  );
}

/** Renders nothing for a crop without a window. */
export function CropDatesCard({ context, crop }: { context: SowingContext; crop: Crop }) {
  const { t } = useTranslation('sowing');
  const today = useAppState((state) => state.today);
  const units = useAppState((state) => state.settings.units);
  const windows = listUpcomingWindows(context, crop, today);
  if (windows.length === 0) {
    return null;
  }
  const isAllYear = windows.some(isOpenAllYear);
  const spokenDates = formatSpokenDates(windows.flatMap((window) => listAllDates(crop, window)));
  return (
    <Card>
      <CardTitle icon="calendar-range" title={t('crop.year')} />
      <CropSeasonBar
        hasLegend
        context={context}
        crop={crop}
        label={isAllYear ? t('crop.allYear') : spokenDates}
      />
      {isAllYear ? (
        <AppText variant="bodyStrong">{t('crop.allYear')}</AppText>
      ) : (
        windows.map((window, index) => (
          <WindowDates key={window.outdoorDate} crop={crop} window={window} isFirst={index === 0} />
        ))
      )}
      <AppText variant="caption" tone="secondary">
        {formatSowingBasis(context.climate, units)}
      </AppText>
    </Card>
  );
}
