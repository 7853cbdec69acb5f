import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing } from '../theme/metrics';
import { createStyles, useTheme } from '../theme/theme';
import { GradientFill } from './GradientFill';
import { HeaderTitle } from './HeaderTitle';
import { IconButton, type IconButtonProps } from './IconButton';
import { Row } from './Stack';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** The round button. The first page of a tab has Settings there by default. */
  headerAction?: IconButtonProps;
  /** A second round button, left of the first. */
  secondaryHeaderAction?: IconButtonProps;
  /** Drawn below the title, such as a `SegmentedControl`. */
  headerContent?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  headerAction,
  secondaryHeaderAction,
  headerContent,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const route = useRoute();
  const isFirstPage = useNavigationState((state) => state.routes[0].key === route.key);

  const settingsAction: IconButtonProps = {
    icon: 'cog-outline',
    label: t('settings'),
    onPress: () => navigation.navigate('Settings'),
  };
  const action = headerAction ?? (isFirstPage ? settingsAction : undefined);

  return (
    <View role="banner" style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
      <GradientFill colors={colors.barGradient} />
      <Row gap="xs">
        {!isFirstPage && (
          <View style={styles.backButton}>
            <IconButton icon="chevron-left" variant="plain" label={t('back')} onPress={navigation.goBack} />
          </View>
        )}
        <HeaderTitle variant="header" title={title} subtitle={subtitle} />
        {secondaryHeaderAction && <IconButton {...secondaryHeaderAction} />}
        {action && <IconButton {...action} />}
      </Row>
      {headerContent}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    zIndex: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.barGradient[0],
  },
  backButton: { marginLeft: -spacing.md },
}));
