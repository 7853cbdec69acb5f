import { useTranslation } from 'react-i18next';
import { useAppState, useComputedState } from '../../../shared/hooks/useAppContext';
import type { PageProps } from '../../../shared/navigation/routes';
import { MissingRecordScreen } from '../../../shared/ui/MissingRecordScreen';
import { selectBedCropFits, selectSowingContext } from '../../../store/sowingSelectors';
import { CropFitsScreen } from '../components/CropFitsScreen';
import { NoClimateScreen } from '../components/NoClimateScreen';
import { useBed } from '../hooks/useBed';

export function BedCropsPage({ route }: PageProps<'BedCrops'>) {
  const { t } = useTranslation('sowing');
  const { bedId } = route.params;
  const bed = useBed(bedId);
  const context = useAppState(selectSowingContext);
  const fits = useComputedState((state) => selectBedCropFits(state, bedId));

  if (!bed) {
    return <MissingRecordScreen />;
  }
  if (!context || !fits) {
    return <NoClimateScreen title={t('growsWell.title')} subtitle={bed.name} />;
  }
  return <CropFitsScreen context={context} bed={bed} fits={fits} />;
}
