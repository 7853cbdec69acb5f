import { useTranslation } from 'react-i18next';
import { AppText } from '../../../shared/ui/AppText';
import { Card } from '../../../shared/ui/Card';
import { CardTitle } from '../../../shared/ui/CardTitle';
import { Screen, ScreenScrollView } from '../../../shared/ui/Screen';
import { StateCard } from '../../../shared/ui/StateCard';

const TOPICS = [
  { key: 'records', icon: 'cellphone-lock', accent: 'green' },
  { key: 'location', icon: 'map-marker-off-outline', accent: 'blue' },
  { key: 'identification', icon: 'camera-outline', accent: 'purple' },
  { key: 'reminders', icon: 'bell-outline', accent: 'yellow' },
  { key: 'payments', icon: 'credit-card-outline', accent: 'orange' },
  { key: 'deletion', icon: 'trash-can-outline', accent: 'red' },
] as const;

export function PrivacyPage() {
  const { t } = useTranslation('settings', { keyPrefix: 'privacy' });
  return (
    <Screen title={t('title')} subtitle={t('subtitle')}>
      <ScreenScrollView>
        <StateCard icon="shield-lock-outline" title={t('headline')} message={t('summary')} />
        {TOPICS.map(({ key, icon, accent }) => (
          <Card key={key}>
            <CardTitle icon={icon} accent={accent} title={t(`topics.${key}.title`)} />
            <AppText tone="secondary">{t(`topics.${key}.text`)}</AppText>
          </Card>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
