import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatShortDay } from '../../../shared/format/dateText';
import { useComputedState } from '../../../shared/hooks/useAppContext';
import { useIsAfterFirstRender } from '../../../shared/hooks/useIsAfterFirstRender';
import { useIsLargeText } from '../../../shared/hooks/useIsLargeText';
import { sizes, spacing } from '../../../shared/theme/metrics';
import { AppText } from '../../../shared/ui/AppText';
import { PressableCard } from '../../../shared/ui/Card';
import { Icon } from '../../../shared/ui/Icon';
import { IconDisc } from '../../../shared/ui/IconDisc';
import { Column, Row } from '../../../shared/ui/Stack';
import { selectSowNowPlan } from '../../../store/sowingSelectors';
import { CropIllustrationRow } from './CropIllustrationRow';

export function SowNowCard() {
  const { t } = useTranslation('garden');
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  // The plan dates the whole catalogue, which must not delay the app's first frame.
  const isAfterFirstRender = useIsAfterFirstRender();
  const plan = useComputedState((state) => (isAfterFirstRender ? selectSowNowPlan(state, 'all') : null));
  const { open = [], upcoming = [] } = plan ?? {};

  function formatSummary(): string {
    if (open.length > 0) {
      return t('sowNow.open', { count: open.length });
    }
    const next = upcoming.at(0);
    return next
      ? t('sowNow.upcoming', { crop: next.crop.name, date: formatShortDay(next.startDate) })
      : t('sowNow.unknown');
  }

  const summary = formatSummary();
  return (
    <PressableCard
      accent="green"
      label={`${t('sowNow.title')}, ${summary}`}
      onPress={() => navigation.navigate('SowNow')}
      style={styles.card}
    >
      <Row>
        <IconDisc icon="sprout" />
        <Column isFlexible>
          <AppText variant="heading">{t('sowNow.title')}</AppText>
          <AppText variant="caption" tone="secondary">
            {summary}
          </AppText>
        </Column>
        {!isLargeText && (
          <CropIllustrationRow cropIds={open.map(({ crop }) => crop.id)} size={sizes.iconLarge} />
        )}
        <Icon name="chevron-right" tone="secondary" />
      </Row>
    </PressableCard>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.md } });
