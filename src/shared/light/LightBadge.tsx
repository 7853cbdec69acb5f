import { useTranslation } from 'react-i18next';
import type { LightClass } from '../../domain/sun/lightClass';
import { LIGHT_ACCENTS } from '../theme/accents';
import { Badge } from '../ui/Badge';
import type { IconName } from '../ui/Icon';

const LIGHT_ICONS: Record<LightClass, IconName> = {
  full: 'white-balance-sunny',
  part: 'weather-partly-cloudy',
  shade: 'weather-cloudy',
};

export function LightBadge({ lightClass }: { lightClass: LightClass }) {
  const { t } = useTranslation('light');
  return (
    <Badge
      label={t(`classes.${lightClass}`)}
      accent={LIGHT_ACCENTS[lightClass]}
      icon={LIGHT_ICONS[lightClass]}
    />
  );
}
