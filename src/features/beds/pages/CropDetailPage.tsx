import { assessCropFit, canSowInSuccession } from '../../../domain/sowing/cropOutlook';
import { useAppState } from '../../../shared/hooks/useAppContext';
import type { PageProps } from '../../../shared/navigation/routes';
import { EntryAnimation } from '../../../shared/ui/EntryAnimation';
import { MissingRecordScreen } from '../../../shared/ui/MissingRecordScreen';
import { Screen, ScreenScrollView } from '../../../shared/ui/Screen';
import { selectCropsById } from '../../../store/cropSelectors';
import { selectSowingContext } from '../../../store/sowingSelectors';
import { CropDatesCard } from '../components/CropDatesCard';
import { CropFactsCard } from '../components/CropFactsCard';
import { CropNotes } from '../components/CropNotes';
import { CropVerdictCard } from '../components/CropVerdictCard';
import { NoClimateScreen } from '../components/NoClimateScreen';
import { OtherBedsCard } from '../components/OtherBedsCard';
import { PaidToolLink } from '../components/PaidToolLink';
import { useBed } from '../hooks/useBed';

export function CropDetailPage({ navigation, route }: PageProps<'CropDetail'>) {
  const bed = useBed(route.params.bedId);
  const crop = useAppState((state) => selectCropsById(state).get(route.params.cropId));
  const context = useAppState(selectSowingContext);

  if (!bed || !crop) {
    return <MissingRecordScreen />;
  }
  if (!context) {
    return <NoClimateScreen title={crop.name} subtitle={bed.name} />;
  }
  const fit = assessCropFit(context, crop, bed);
  return (
    <Screen title={crop.name} subtitle={bed.name}>
      {/* The key returns to the top when another bed is chosen. */}
      <ScreenScrollView key={bed.id}>
        <EntryAnimation>
          <CropVerdictCard fit={fit} />
        </EntryAnimation>
        <CropDatesCard context={context} crop={crop} />
        <CropNotes context={context} fit={fit} />
        {canSowInSuccession(context, fit) && (
          <PaidToolLink
            feature="successionLadder"
            onPress={() => navigation.navigate('SuccessionLadder', route.params)}
          />
        )}
        <CropFactsCard crop={crop} />
        <OtherBedsCard context={context} fit={fit} onSelectBed={(bedId) => navigation.setParams({ bedId })} />
      </ScreenScrollView>
    </Screen>
  );
}
