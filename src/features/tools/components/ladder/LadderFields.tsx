import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { CropPickerField } from '../../../../shared/crops/CropPickerField';
import { FieldRow } from '../../../../shared/forms/FieldRow';
import { FormNumberField, FormTextField } from '../../../../shared/forms/FormTextField';
import { SelectField } from '../../../../shared/forms/SelectField';
import { formatSuitabilityReason } from '../../../../shared/sowing/suitabilityText';
import { VERDICT_APPEARANCES } from '../../../../shared/sowing/VerdictBadge';
import { Card } from '../../../../shared/ui/Card';
import { Icon } from '../../../../shared/ui/Icon';
import type { LadderPlannerState } from '../../hooks/useLadderPlanner';

export function LadderFields({ planner }: { planner: LadderPlannerState }) {
  const { t } = useTranslation('tools');
  const { control, crop, setCropId, bedFits, bedFit, setBedId } = planner;
  const bedChoices = useMemo(
    () =>
      bedFits.map((fit) => {
        const { icon, accent } = VERDICT_APPEARANCES[fit.verdict];
        return {
          value: fit.bed.id,
          label: fit.bed.name,
          description: formatSuitabilityReason(fit),
          leading: <Icon name={icon} tone={accent} />,
        };
      }),
    [bedFits],
  );

  return (
    <Card>
      <CropPickerField value={crop?.id ?? null} onChange={({ id }) => setCropId(id)} />
      {bedFit && (
        <>
          <SelectField
            label={t('ladder.bed')}
            hint={formatSuitabilityReason(bedFit)}
            choices={bedChoices}
            value={bedFit.bed.id}
            onChange={setBedId}
          />
          <FieldRow>
            <FormNumberField
              control={control}
              name="intervalDays"
              label={t('ladder.interval')}
              suffix={t('ladder.intervalUnit')}
              inputMode="numeric"
            />
            <FormTextField
              control={control}
              name="variety"
              label={t('ladder.variety')}
              autoCapitalize="words"
            />
          </FieldRow>
        </>
      )}
    </Card>
  );
}
