import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MissingClimateCard } from '../../../shared/climate/MissingClimateCard';
import { useAppState } from '../../../shared/hooks/useAppContext';
import type { PageProps, PlantingEditorParams } from '../../../shared/navigation/routes';
import { ModalPage } from '../../../shared/overlays/ModalPage';
import { DeferredContent } from '../../../shared/ui/DeferredContent';
import { StateCard } from '../../../shared/ui/StateCard';
import { selectGardenClimate } from '../../../store/climateSelectors';
import { selectCropsById } from '../../../store/cropSelectors';
import { selectPlantingsById } from '../../../store/plantingSelectors';
import { MissingPlantingCard } from '../components/MissingPlantingCard';
import { PlantingFields } from '../components/PlantingFields';
import { formatPlanSummary } from '../forms/planSummary';
import { usePlanPreview } from '../hooks/usePlanPreview';
import { usePlantingForm } from '../hooks/usePlantingForm';

function PlantingFormPage({ title, params }: { title: string; params: PlantingEditorParams }) {
  const { t } = useTranslation();
  const { form, submitForm, isSaving } = usePlantingForm(params);
  const plan = usePlanPreview(form, params.plantingId);
  const crop = useAppState(selectCropsById).get(useWatch({ control: form.control, name: 'cropId' }));
  const today = useAppState((state) => state.today);
  return (
    <ModalPage
      title={title}
      subtitle={plan ? formatPlanSummary(plan, today) : undefined}
      actions={[{ label: t('save'), onPress: submitForm, isBusy: isSaving }]}
    >
      <DeferredContent>
        <PlantingFields form={form} params={params} crop={crop} plan={plan} />
      </DeferredContent>
    </ModalPage>
  );
}

export function PlantingEditorPage({ route: { params = {} }, navigation }: PageProps<'PlantingEditor'>) {
  const { t } = useTranslation('plantings');
  const { plantingId } = params;
  const isMissing = useAppState(
    (state) => plantingId !== undefined && !selectPlantingsById(state).has(plantingId),
  );
  const hasBeds = useAppState((state) => state.records.beds.length > 0);
  const hasClimate = useAppState(selectGardenClimate) !== null;
  const title = t(plantingId === undefined ? 'editor.newTitle' : 'editor.editTitle');

  if (!isMissing && hasBeds && hasClimate) {
    return <PlantingFormPage title={title} params={params} />;
  }
  return (
    <ModalPage title={title}>
      {isMissing && <MissingPlantingCard />}
      {!isMissing && !hasBeds && (
        <StateCard
          icon="view-grid-plus-outline"
          title={t('editor.noBeds.title')}
          message={t('editor.noBeds.message')}
          action={{
            label: t('editor.noBeds.action'),
            icon: 'plus',
            onPress: () => navigation.navigate('BedEditor'),
          }}
        />
      )}
      {!isMissing && !hasClimate && <MissingClimateCard />}
    </ModalPage>
  );
}
