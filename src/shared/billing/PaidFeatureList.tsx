import { useTranslation } from 'react-i18next';
import { FREE_IDENTIFICATIONS_PER_MONTH } from '../../domain/identification/allowance';
import { Card } from '../ui/Card';
import { CardTitle } from '../ui/CardTitle';
import { ListRow } from '../ui/ListRow';
import { PAID_FEATURES, type PaidFeature } from './paidFeatures';

const FEATURE_NAMES = Object.keys(PAID_FEATURES) as PaidFeature[];

export function PaidFeatureList() {
  const { t } = useTranslation('paywall');
  return (
    <Card>
      <CardTitle title={t('featuresHeading')} />
      {FEATURE_NAMES.map((feature) => (
        <ListRow
          key={feature}
          {...PAID_FEATURES[feature]}
          title={t(`features.${feature}.title`)}
          subtitle={t(`features.${feature}.description`, { freeCount: FREE_IDENTIFICATIONS_PER_MONTH })}
        />
      ))}
    </Card>
  );
}
