import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useSnackbar } from '../../../shared/overlays/snackbar';
import { AppText } from '../../../shared/ui/AppText';
import { Badge } from '../../../shared/ui/Badge';
import { Column, Row } from '../../../shared/ui/Stack';
import { Touchable } from '../../../shared/ui/Touchable';
import type { Credit } from '../credits';

export function CreditRow({ credit: { key, name, license } }: { credit: Credit }) {
  const { t } = useTranslation('settings');
  const { showError } = useSnackbar();
  const description = t(`credits.uses.${key}`);

  return (
    <Touchable
      role="link"
      label={t('credits.spokenCredit', { name, description, license: license.name })}
      onPress={() => Linking.openURL(license.url).catch(() => showError(t('linkFailed')))}
    >
      <Column gap="xs">
        <Row isSpread isWrapping gap="xs">
          <AppText variant="heading">{name}</AppText>
          <Badge label={license.name} accent="green" icon="open-in-new" />
        </Row>
        <AppText tone="secondary">{description}</AppText>
      </Column>
    </Touchable>
  );
}
