import { useTranslation } from 'react-i18next';
import { getCropRequirements, type CropFit, type SowingContext } from '../../../domain/sowing/cropOutlook';
import { MIN_GROWING_TEMPERATURE_C } from '../../../domain/sowing/monthlyTemperatures';
import { formatDay } from '../../../shared/format/dateText';
import { formatTemperature } from '../../../shared/format/measureText';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { ClimateLimitNotice } from '../../../shared/sowing/ClimateLimitNotice';
import { Notice } from '../../../shared/ui/Notice';

export function CropNotes({ context, fit: { crop, reason } }: { context: SowingContext; fit: CropFit }) {
  const { t } = useTranslation('sowing', { keyPrefix: 'crop.notes' });
  const units = useAppState((state) => state.settings.units);
  const { schedule } = getCropRequirements(context.climate, crop, context.season);
  const { partialHarvest, warmNightsDate, windows } = schedule;
  // The other notes are about growing the crop outside, which this limit rules out.
  if (reason === 'coldSummer') {
    return <ClimateLimitNotice crop={crop} schedule={schedule} />;
  }
  return (
    <>
      {partialHarvest && (
        <Notice
          kind="warning"
          title={t('partialHarvest.title')}
          message={t('partialHarvest.message', {
            date: formatDay(partialHarvest.outdoorDate),
            count: partialHarvest.dayCount,
          })}
        />
      )}
      <ClimateLimitNotice crop={crop} schedule={schedule} />
      {warmNightsDate && (
        <Notice
          icon="weather-night"
          title={t('warmNights.title')}
          message={t('warmNights.message', {
            date: formatDay(warmNightsDate),
            temperature: formatTemperature(MIN_GROWING_TEMPERATURE_C, units),
          })}
        />
      )}
      {crop.lifecycle !== 'annual' && windows.length > 0 && (
        <Notice
          icon="autorenew"
          title={t(`${crop.lifecycle}.title`)}
          message={t(`${crop.lifecycle}.message`)}
        />
      )}
    </>
  );
}
