import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { PlantingPlan } from '../../../domain/plantings/plantingPlan';
import type { Crop } from '../../../domain/records/crop';
import type { DecidingLight } from '../../../domain/sowing/bedSuitability';
import { i18n } from '../../../i18n/i18n';
import { formatHours } from '../../../shared/format/measureText';
import { SelectField } from '../../../shared/forms/SelectField';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { Notice } from '../../../shared/ui/Notice';
import { Column } from '../../../shared/ui/Stack';
import { useBedFits, type BedFit } from '../hooks/useBedFits';
import type { PlantingForm } from '../hooks/usePlantingForm';
import { RotationWarning } from './RotationWarning';

const LIGHT_NOTICES = {
  enoughLight: { kind: 'success', icon: 'white-balance-sunny' },
  lowLight: { kind: 'warning', icon: 'weather-partly-cloudy' },
  tooShady: { kind: 'warning', icon: 'cloud-outline' },
} as const;

interface BedFieldProps {
  form: PlantingForm;
  crop: Crop | undefined;
  plan: PlantingPlan | null;
}

/** `ClimateLimitNotice` and `WindowNotice` cover the climate, so only the light is reported here. */
function getLightVerdict({ suitability }: BedFit): keyof typeof LIGHT_NOTICES | null {
  if (!suitability?.light) {
    return null;
  }
  return suitability.reason === 'lowLight' || suitability.reason === 'tooShady'
    ? suitability.reason
    : 'enoughLight';
}

function formatLight({ meanEffHours, minEffHours }: DecidingLight): string {
  return i18n.t('plantings:light.hours', {
    hours: formatHours(meanEffHours),
    needed: formatHours(minEffHours),
  });
}

export function BedField({ form, crop, plan }: BedFieldProps) {
  const { t } = useTranslation('plantings');
  const { field, fieldState } = useController({ control: form.control, name: 'bedId' });
  const isPro = useAppState((state) => state.settings.isPro);
  const fits = useBedFits(crop, plan);
  const selectedFit = fits.find(({ bed }) => bed.id === field.value);
  const selectedVerdict = selectedFit && getLightVerdict(selectedFit);
  const selectedLight = selectedFit?.suitability?.light;
  const choices = fits.map((fit) => {
    const verdict = getLightVerdict(fit);
    return {
      value: fit.bed.id,
      label: fit.bed.name,
      description: verdict ? t(`light.${verdict}`) : undefined,
    };
  });

  return (
    <Column gap="sm">
      <SelectField
        label={t('editor.bed')}
        placeholder={t('editor.bedPlaceholder')}
        choices={choices}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      {selectedVerdict && selectedLight && (
        <Notice
          {...LIGHT_NOTICES[selectedVerdict]}
          title={t(`light.${selectedVerdict}`)}
          message={formatLight(selectedLight)}
        />
      )}
      {isPro && crop && plan && selectedFit && (
        <RotationWarning
          crop={crop}
          planting={plan.planting}
          bed={selectedFit.bed}
          brightBeds={fits.filter((fit) => getLightVerdict(fit) === 'enoughLight').map(({ bed }) => bed)}
          onChooseBed={field.onChange}
        />
      )}
    </Column>
  );
}
