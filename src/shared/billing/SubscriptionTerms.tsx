import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Stack';
import { useStoreLinks } from './useStoreLinks';

export function SubscriptionTerms() {
  const { t } = useTranslation('paywall');
  const navigation = useNavigation();
  const { openTerms } = useStoreLinks();
  return (
    <Column>
      <AppText variant="caption" tone="secondary" align="center">
        {t('renewalTerms')}
      </AppText>
      <Row isWrapping style={styles.links}>
        <Button variant="text" label={t('terms')} onPress={openTerms} />
        <Button variant="text" label={t('privacy')} onPress={() => navigation.navigate('Privacy')} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'center' } });
