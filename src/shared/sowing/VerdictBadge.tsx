import { useTranslation } from 'react-i18next';
import type { SuitabilityVerdict } from '../../domain/sowing/bedSuitability';
import type { AccentName } from '../theme/colors';
import { Badge } from '../ui/Badge';
import type { IconName } from '../ui/Icon';

export const VERDICT_APPEARANCES: Record<SuitabilityVerdict, { accent: AccentName; icon: IconName }> = {
  suited: { accent: 'green', icon: 'check-circle-outline' },
  marginal: { accent: 'orange', icon: 'alert-outline' },
  unsuited: { accent: 'slate', icon: 'close-circle-outline' },
};

export function VerdictBadge({ verdict }: { verdict: SuitabilityVerdict }) {
  const { t } = useTranslation('sowing');
  return <Badge label={t(`verdicts.${verdict}`)} {...VERDICT_APPEARANCES[verdict]} />;
}
