import { useTranslation } from 'react-i18next';
import { AppText } from '../../../shared/ui/AppText';
import { Card } from '../../../shared/ui/Card';
import { CardTitle } from '../../../shared/ui/CardTitle';
import { ExplanationRow } from './ExplanationRow';

const TOPICS = [
  { name: 'heat', icon: 'sun-thermometer-outline', accent: 'orange' },
  { name: 'season', icon: 'calendar-range-outline', accent: 'green' },
  { name: 'light', icon: 'white-balance-sunny', accent: 'yellow' },
  { name: 'ground', icon: 'weather-windy', accent: 'blue' },
] as const;

export function ZoneLimitsCard() {
  const { t } = useTranslation('climate');
  return (
    <Card>
      <CardTitle title={t('zone.limits.title')} />
      <AppText tone="secondary">{t('zone.limits.introduction')}</AppText>
      {TOPICS.map(({ name, ...iconProps }) => (
        <ExplanationRow
          key={name}
          title={t(`zone.limits.${name}.title`)}
          message={t(`zone.limits.${name}.message`)}
          {...iconProps}
        />
      ))}
    </Card>
  );
}
