import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { useAppContext, useAppState } from '../shared/hooks/useAppContext';
import { useTheme } from '../shared/theme/theme';
import { StateCard } from '../shared/ui/StateCard';
import { loadStoredState } from '../store/loadActions';
import { StatusPage } from './StatusPage';

/** Shows `children` only once the records are loaded, so that a failure never looks like an empty garden. */
export function LoadGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const context = useAppContext();
  const loadStatus = useAppState((state) => state.loadStatus);

  if (loadStatus === 'ready') {
    return children;
  }
  return (
    <StatusPage>
      {loadStatus === 'loading' ? (
        <ActivityIndicator size="large" color={colors.accents.green.fill} aria-label={t('startUp.loading')} />
      ) : (
        <StateCard
          icon="database-alert-outline"
          accent="orange"
          title={t(`startUp.${loadStatus}.title`)}
          message={t(`startUp.${loadStatus}.message`)}
          action={{ label: t('retry'), icon: 'refresh', onPress: () => loadStoredState(context) }}
        />
      )}
    </StatusPage>
  );
}
