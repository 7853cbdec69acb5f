import { useTranslation } from 'react-i18next';
import { Screen, ScreenScrollView } from '../../../shared/ui/Screen';
import { StateCard } from '../../../shared/ui/StateCard';

/** Shown by a page that stayed open in one tab while its bed or crop was deleted in another. */
export function MissingRecordScreen() {
  const { t } = useTranslation('bedDetail');
  return (
    <Screen title={t('missing.header')}>
      <ScreenScrollView>
        <StateCard icon="shovel-off" title={t('missing.title')} message={t('missing.message')} />
      </ScreenScrollView>
    </Screen>
  );
}
