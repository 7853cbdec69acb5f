import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MonthlyLight } from '../../../domain/sun/effectiveHours';
import { classifyLight } from '../../../domain/sun/lightClass';
import { formatMonth } from '../../../shared/format/dateText';
import { formatHours } from '../../../shared/format/measureText';
import { useIsLargeText } from '../../../shared/hooks/useIsLargeText';
import { LightBadge } from '../../../shared/light/LightBadge';
import { AppText } from '../../../shared/ui/AppText';
import { Card } from '../../../shared/ui/Card';
import { CardTitle } from '../../../shared/ui/CardTitle';
import { Column, Row } from '../../../shared/ui/Stack';

const MONTH_COLUMN_WIDTH = 32;
const HOURS_COLUMN_WIDTH = 56;

interface MonthRowProps {
  monthIndex: number;
  effectiveHours: number;
  plainHours: number;
}

function MonthRow({ monthIndex, effectiveHours, plainHours }: MonthRowProps) {
  const { t } = useTranslation(['bedDetail', 'light']);
  const isLargeText = useIsLargeText();
  const lightClass = classifyLight(effectiveHours);
  const effective = formatHours(effectiveHours);
  const plain = formatHours(plainHours);
  const sentence = t('table.row', {
    month: formatMonth(monthIndex),
    lightClass: t(`light:classes.${lightClass}`),
    effective,
    plain,
  });
  if (isLargeText) {
    return <AppText>{sentence}</AppText>;
  }
  return (
    <Row accessible role="group" aria-label={sentence} gap="xs">
      <AppText variant="label" style={styles.month}>
        {formatMonth(monthIndex, 'shortMonth')}
      </AppText>
      <View style={styles.badge}>
        <LightBadge lightClass={lightClass} />
      </View>
      <AppText variant="bodyStrong" align="right" style={styles.hours}>
        {effective}
      </AppText>
      <AppText tone="secondary" align="right" style={styles.hours}>
        {plain}
      </AppText>
    </Row>
  );
}

export function MonthlyLightTable({ effectiveHours, plainHours }: MonthlyLight) {
  const { t } = useTranslation('bedDetail');
  const isLargeText = useIsLargeText();
  return (
    <Card>
      <CardTitle icon="calendar-month-outline" title={t('table.title')} />
      <AppText tone="secondary">{t('table.explanation')}</AppText>
      <Column gap="xs">
        {!isLargeText && (
          <Row gap="xs" style={styles.header} aria-hidden>
            <AppText variant="caption" tone="secondary">
              {t('table.effective')}
            </AppText>
            <AppText variant="caption" tone="secondary" align="right" style={styles.hours}>
              {t('table.plain')}
            </AppText>
          </Row>
        )}
        {effectiveHours.map((hours, monthIndex) => (
          <MonthRow
            key={monthIndex}
            monthIndex={monthIndex}
            effectiveHours={hours}
            plainHours={plainHours[monthIndex]}
          />
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'flex-end' },
  month: { minWidth: MONTH_COLUMN_WIDTH },
  badge: { flex: 1, flexDirection: 'row' },
  hours: { minWidth: HOURS_COLUMN_WIDTH, fontVariant: ['tabular-nums'] },
});
