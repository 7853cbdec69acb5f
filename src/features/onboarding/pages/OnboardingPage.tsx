import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { PageProps } from '../../../shared/navigation/routes';
import { radii, sizes, spacing } from '../../../shared/theme/metrics';
import { createStyles } from '../../../shared/theme/theme';
import { AppText } from '../../../shared/ui/AppText';
import { Button } from '../../../shared/ui/Button';
import { EntryAnimation } from '../../../shared/ui/EntryAnimation';
import { Icon } from '../../../shared/ui/Icon';
import { ScreenBackground } from '../../../shared/ui/ScreenBackground';
import { Column, Row } from '../../../shared/ui/Stack';
import { WelcomeScene } from '../components/WelcomeScene';

/** The least height, as a share of the width, at which the scene shows the whole sun. */
const MIN_SCENE_HEIGHT_RATIO = 0.72;

const BENEFITS = [
  { key: 'light', icon: 'white-balance-sunny', accent: 'yellow' },
  { key: 'frost', icon: 'snowflake', accent: 'blue' },
  { key: 'sowing', icon: 'sprout', accent: 'green' },
  { key: 'privacy', icon: 'shield-lock-outline', accent: 'purple' },
] as const;

export function OnboardingPage({ navigation }: PageProps<'Onboarding'>) {
  const { t } = useTranslation('onboarding');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();

  return (
    <View style={styles.page}>
      <ScreenBackground />
      <ScrollView contentContainerStyle={styles.scrollContent} bounces={false}>
        <View style={[styles.scene, { minHeight: width * MIN_SCENE_HEIGHT_RATIO }]}>
          <WelcomeScene />
        </View>
        <Column gap="md" style={styles.section}>
          <Column gap="xs">
            <AppText variant="display" role="heading">
              {t('appName')}
            </AppText>
            <AppText variant="heading" tone="secondary">
              {t('headline')}
            </AppText>
          </Column>
          {BENEFITS.map(({ key, icon, accent }, index) => (
            <EntryAnimation key={key} index={index}>
              <Row gap="md">
                <Icon name={icon} tone={accent} />
                <AppText>{t(`benefits.${key}`)}</AppText>
              </Row>
            </EntryAnimation>
          ))}
        </Column>
      </ScrollView>
      <Column gap="xs" style={[styles.section, { paddingBottom: insets.bottom + spacing.sm }]}>
        <Button
          icon="map-marker-outline"
          label={t('start')}
          onPress={() => navigation.navigate('Location')}
        />
        <Button variant="text" label={t('restore')} onPress={() => navigation.navigate('Records')} />
      </Column>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.background },
  scrollContent: { flexGrow: 1, paddingBottom: spacing.sm },
  scene: {
    flexGrow: 1,
    marginBottom: spacing.sm,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    overflow: 'hidden',
  },
  section: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.md,
  },
}));
