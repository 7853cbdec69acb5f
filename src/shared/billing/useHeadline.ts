import { useTranslation } from 'react-i18next';
import { FREE_IDENTIFICATIONS_PER_MONTH, getAllowanceResetDate } from '../../domain/identification/allowance';
import { selectRemainingIdentificationCount } from '../../store/identificationSelectors';
import { formatDay } from '../format/dateText';
import { useAppState } from '../hooks/useAppContext';
import type { PaidFeature } from './paidFeatures';

/** Names the most likely reason that the gardener is looking at the paywall. */
export function useHeadline(feature: PaidFeature | undefined): { title: string; message: string } {
  const { t } = useTranslation('paywall');
  const today = useAppState((state) => state.today);
  const hasLapsed = useAppState((state) => state.settings.hasBeenPro);
  const isAllowanceUsed = useAppState(selectRemainingIdentificationCount) === 0;
  const freeCount = FREE_IDENTIFICATIONS_PER_MONTH;

  if (isAllowanceUsed && !feature) {
    return {
      title: t('allowanceUsed.title', { freeCount }),
      message: t('allowanceUsed.message', { date: formatDay(getAllowanceResetDate(today)) }),
    };
  }
  if (hasLapsed) {
    return { title: t('lapsed.title'), message: t('lapsed.message') };
  }
  if (feature) {
    return {
      title: t('offer.featureTitle', { feature: t(`features.${feature}.title`) }),
      message: t(`features.${feature}.description`, { freeCount }),
    };
  }
  return { title: t('offer.title'), message: t('offer.message') };
}
