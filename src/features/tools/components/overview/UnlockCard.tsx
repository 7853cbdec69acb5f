import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../shared/ui/AppText';
import { Button } from '../../../../shared/ui/Button';
import { Card } from '../../../../shared/ui/Card';
import { CardTitle } from '../../../../shared/ui/CardTitle';

export function UnlockCard() {
  const { t } = useTranslation(['tools', 'paywall']);
  const navigation = useNavigation();
  return (
    <Card accent="yellow">
      <CardTitle icon="white-balance-sunny" accent="yellow" title={t('paywall:offer.title')} />
      <AppText tone="secondary">{t('paywall:offer.message')}</AppText>
      <Button
        label={t('overview.unlock')}
        icon="lock-open-variant-outline"
        onPress={() => navigation.navigate('Paywall')}
      />
    </Card>
  );
}
