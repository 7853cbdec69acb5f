import { useTranslation } from 'react-i18next';
import { useAppState } from '../../../shared/hooks/useAppContext';
import type { PageProps } from '../../../shared/navigation/routes';
import { AppText } from '../../../shared/ui/AppText';
import { Card } from '../../../shared/ui/Card';
import { ListRow } from '../../../shared/ui/ListRow';
import { Notice } from '../../../shared/ui/Notice';
import { Screen, ScreenScrollView } from '../../../shared/ui/Screen';
import { SectionHeading } from '../../../shared/ui/SectionHeading';
import { APP_VERSION } from '../appVersion';
import { PreferencesCard } from '../components/PreferencesCard';
import { SubscriptionRow } from '../components/SubscriptionRow';

const RECORD_ROWS = [
  { key: 'export', icon: 'file-delimited-outline', accent: 'green', params: { initialAction: 'exportCsv' } },
  { key: 'backup', icon: 'backup-restore', accent: 'blue', params: undefined },
  { key: 'delete', icon: 'trash-can-outline', accent: 'red', params: { initialAction: 'deleteAll' } },
] as const;

export function SettingsPage({ navigation }: PageProps<'Settings'>) {
  const { t } = useTranslation('settings');
  // Not `selectGarden`: this page is still mounted at the moment when "Delete all data" removes the garden.
  const gardenName = useAppState((state) => state.records.gardens[0]?.name);

  return (
    <Screen title={t('title')}>
      <ScreenScrollView>
        <Card>
          <ListRow
            icon="map-marker-outline"
            title={t('location')}
            subtitle={gardenName}
            onPress={() => navigation.navigate('Location')}
          />
          <SubscriptionRow onPress={() => navigation.navigate('Paywall')} />
        </Card>

        <SectionHeading title={t('preferences')} />
        <PreferencesCard />

        <SectionHeading title={t('records.heading')} />
        <Card>
          {RECORD_ROWS.map(({ key, params, ...rowProps }) => (
            <ListRow
              key={key}
              title={t(`records.${key}.title`)}
              subtitle={t(`records.${key}.subtitle`)}
              onPress={() => navigation.navigate('Records', params)}
              {...rowProps}
            />
          ))}
        </Card>

        <SectionHeading title={t('about')} />
        <Card>
          <ListRow
            icon="shield-lock-outline"
            title={t('privacy.title')}
            subtitle={t('privacy.subtitle')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            icon="book-open-variant"
            accent="purple"
            title={t('credits.title')}
            subtitle={t('credits.subtitle')}
            onPress={() => navigation.navigate('Credits')}
          />
        </Card>
        <Notice message={t('disclaimer')} />
        <AppText variant="caption" tone="secondary" align="center">
          {t('version', { version: APP_VERSION })}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}
