import { useTranslation } from 'react-i18next';
import { LIGHT_CLASSES } from '../../../../domain/sun/lightClass';
import type { FitQuery } from '../../../../domain/tools/fitCheck';
import { CropPickerField } from '../../../../shared/crops/CropPickerField';
import { formatDayOrFullDate } from '../../../../shared/format/dateText';
import { DateField } from '../../../../shared/forms/DateField';
import { SegmentedField } from '../../../../shared/forms/SegmentedField';
import { useAppState } from '../../../../shared/hooks/useAppContext';
import { Card } from '../../../../shared/ui/Card';
import { Chip } from '../../../../shared/ui/Chip';
import { Row } from '../../../../shared/ui/Stack';

interface FitQueryFieldsProps {
  query: FitQuery;
  onChange(changes: Partial<FitQuery>): void;
}

export function FitQueryFields({ query, onChange }: FitQueryFieldsProps) {
  const { t } = useTranslation(['tools', 'light', 'common']);
  const today = useAppState((state) => state.today);
  return (
    <Card>
      <SegmentedField
        label={t('fit.tagRating')}
        choices={LIGHT_CLASSES.map((value) => ({ value, label: t(`light:classes.${value}`) }))}
        value={query.tagRating}
        onChange={(tagRating) => onChange({ tagRating })}
      />
      <CropPickerField
        label={t('fit.plant')}
        placeholder={t('fit.anyPlant')}
        value={query.crop?.id ?? null}
        onChange={(crop) => onChange({ crop })}
      />
      {query.crop && (
        <Row>
          <Chip icon="close" label={t('fit.otherPlant')} onPress={() => onChange({ crop: null })} />
        </Row>
      )}
      <DateField
        label={t('fit.date')}
        value={query.plantingDate}
        formatValue={(date) =>
          date === today ? t('common:relativeDay.today') : formatDayOrFullDate(date, today)
        }
        onChange={(plantingDate) => onChange({ plantingDate })}
      />
    </Card>
  );
}
