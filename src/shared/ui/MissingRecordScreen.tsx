import { useTranslation } from 'react-i18next';
import { Screen, ScreenScrollView } from './Screen';
import { StateCard } from './StateCard';

/** Shown by a page that stayed open in one tab while its bed or crop was deleted in another. */
export function MissingRecordScreen() {
  const { t } = useTranslation('common', { keyPrefix: 'missingRecord' });
  return (
    <Screen title={t('header')}>
      <ScreenScrollView>
        <StateCard icon="shovel-off" title={t('title')} message={t('message')} />
      </ScreenScrollView>
    </Screen>
  );
}
