import type { BillingProduct } from '../../services/billing';
import { radii, spacing } from '../theme/metrics';
import { createStyles } from '../theme/theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { formatInterval, formatPlanName, formatPlanSummary, formatTrialLength } from './planText';

interface PlanOptionProps {
  product: BillingProduct;
  isSelected: boolean;
  onSelect(): void;
}

export function PlanOption({ product, isSelected, onSelect }: PlanOptionProps) {
  const styles = useStyles();
  const name = formatPlanName(product.period);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={`${name}, ${formatPlanSummary(product)}`}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Row isSpread>
        <AppText variant="heading">{name}</AppText>
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          tone={isSelected ? 'green' : 'secondary'}
        />
      </Row>
      <Column>
        <AppText variant="figure">{product.displayPrice}</AppText>
        <AppText variant="caption" tone="secondary">
          {formatInterval(product.period)}
        </AppText>
      </Column>
      {product.trialPeriod && (
        <AppText variant="label" tone="green">
          {formatTrialLength(product.trialPeriod)}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  option: {
    flexGrow: 1,
    gap: spacing.xs,
    padding: spacing.md,
    borderWidth: 2,
    borderRadius: radii.tile,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.accents.green.fill, backgroundColor: colors.accents.green.tint },
}));
