import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { UnitSystem } from '../../../domain/settings/settings';
import { formatBedSize, formatCompassPoint } from '../../../shared/format/measureText';
import { useElementWidth } from '../../../shared/hooks/useElementWidth';
import { getFrontDownRotationDeg } from '../../../shared/light/plan/planGeometry';
import { StaticPlan } from '../../../shared/light/plan/StaticPlan';
import { fontScaleLimits, radii, sizes, spacing } from '../../../shared/theme/metrics';
import { usePlanColors } from '../../../shared/theme/planColors';
import { AppText } from '../../../shared/ui/AppText';
import { Icon } from '../../../shared/ui/Icon';
import { Row } from '../../../shared/ui/Stack';
import type { BedLayout } from '../bedForm';

/** Less than the width of the narrowest phone's content, so the height decides the scale. */
export const PLAN_HEIGHT = 220;

function PlanLabel({ text, children }: { text: string; children?: ReactNode }) {
  const colors = usePlanColors();
  return (
    <Row gap="xxs" style={[styles.label, { backgroundColor: colors.markerFill }]}>
      {children}
      <AppText variant="micro" tone="onPrimary" maxFontSizeMultiplier={fontScaleLimits.fixedWidth}>
        {text}
      </AppText>
    </Row>
  );
}

interface PlanFrameProps {
  layout: BedLayout;
  units: UnitSystem;
  scale: number;
  /** Drawn over the plan, from its centre. Receives the width of the plan. */
  renderOverlay?(width: number): ReactNode;
}

/** The live plan, with its north arrow and the position of the bed's front. */
export const PlanFrame = memo(function PlanFrame({ layout, units, scale, renderOverlay }: PlanFrameProps) {
  const { t } = useTranslation(['bedEditor', 'light']);
  const { width, onLayout } = useElementWidth(PLAN_HEIGHT);
  const size = formatBedSize(layout, units);
  return (
    <View onLayout={onLayout} style={styles.frame}>
      <View
        accessible
        role="img"
        aria-label={t('plan.summary', { size, direction: formatCompassPoint(layout.facingDeg) })}
        style={StyleSheet.absoluteFill}
      >
        <StaticPlan
          bed={layout}
          obstacles={layout.obstacles}
          scale={scale}
          width={width}
          height={PLAN_HEIGHT}
          isDetailed
        />
        <Row isSpread style={styles.labels}>
          <PlanLabel text={t('plan.front')}>
            <Icon name="arrow-down" size={sizes.iconSmall} tone="onPrimary" />
          </PlanLabel>
          <PlanLabel text={t('light:compassLetters.n')}>
            <View style={{ transform: [{ rotate: `${getFrontDownRotationDeg(layout)}deg` }] }}>
              <Icon name="navigation" size={sizes.iconSmall} tone="onPrimary" />
            </View>
          </PlanLabel>
        </Row>
      </View>
      {renderOverlay?.(width)}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    height: PLAN_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    overflow: 'hidden',
  },
  labels: { position: 'absolute', left: spacing.sm, right: spacing.sm, bottom: spacing.sm },
  label: { padding: spacing.xs, paddingRight: spacing.sm, borderRadius: radii.round },
});
