import { useTranslation } from 'react-i18next';
import type { Crop } from '../../domain/records/crop';
import type { SowingSchedule } from '../../domain/sowing/sowingWindow';
import { findTemperatureLimit } from '../../domain/sowing/temperatureLimits';
import { selectGardenClimate } from '../../store/climateSelectors';
import { useAppState } from '../hooks/useAppContext';
import { Notice } from '../ui/Notice';

function findWindowLimit({ windows }: SowingSchedule) {
  if (windows.some((window) => window.needsFrostCover)) {
    return 'needsFrostCover';
  }
  return windows.some((window) => window.isMarginal) ? 'marginalClimate' : null;
}

/** Reports the climate limit that lowers the crop's verdict in every bed. */
export function ClimateLimitNotice({ crop, schedule }: { crop: Crop; schedule: SowingSchedule }) {
  const { t } = useTranslation('sowing');
  const climate = useAppState(selectGardenClimate);
  const limit = (climate && findTemperatureLimit(climate, crop.id)) ?? findWindowLimit(schedule);
  return (
    limit && (
      <Notice
        kind="warning"
        icon="thermometer"
        title={t(`limits.${limit}.title`)}
        message={t(`limits.${limit}.message`)}
      />
    )
  );
}
