import { useTranslation } from 'react-i18next';
import { BED_SIDES, findSide, moveToSide } from '../../../domain/beds/bedSides';
import type { ObstacleShape } from '../../../domain/records/bed';
import { FieldRow } from '../../../shared/forms/FieldRow';
import { FormNumberField } from '../../../shared/forms/FormTextField';
import { SegmentedField } from '../../../shared/forms/SegmentedField';
import { formatObstacle, OBSTACLE_ICONS } from '../../../shared/light/obstacleText';
import { Card } from '../../../shared/ui/Card';
import { CardTitle } from '../../../shared/ui/CardTitle';
import { IconButton } from '../../../shared/ui/IconButton';
import type { BedLayoutForm } from '../hooks/useBedLayout';

/** The fields of the selected obstacle. */
export function ObstacleFields({ bedForm, obstacle }: { bedForm: BedLayoutForm; obstacle: ObstacleShape }) {
  const { t } = useTranslation('bedEditor');
  const { form, layout, unit, selectedIndex } = bedForm;
  const path = `obstacles.${selectedIndex}` as const;
  const lengthProps = { control: form.control, suffix: unit.symbol };
  const title = formatObstacle(obstacle);

  return (
    <Card>
      <CardTitle
        title={title}
        icon={OBSTACLE_ICONS[obstacle.type]}
        trailing={
          <IconButton
            icon="trash-can-outline"
            label={t('obstacle.remove', { title })}
            onPress={bedForm.removeSelectedObstacle}
          />
        }
      />
      <SegmentedField
        label={t('obstacle.side')}
        choices={BED_SIDES.map((side) => ({ value: side, label: t(`obstacle.sides.${side}`) }))}
        value={findSide(layout, obstacle.bearingDeg)}
        onChange={(side) => side && bedForm.moveObstacle(selectedIndex, moveToSide(layout, obstacle, side))}
      />
      <FieldRow>
        <FormNumberField {...lengthProps} name={`${path}.heightM`} label={t('obstacle.height')} />
        <FormNumberField {...lengthProps} name={`${path}.widthM`} label={t('obstacle.width')} />
      </FieldRow>
      <FieldRow>
        <FormNumberField
          {...lengthProps}
          name={`${path}.distanceM`}
          label={t('obstacle.distance')}
          hint={t('obstacle.distanceHint')}
        />
        <FormNumberField
          control={form.control}
          name={`${path}.bearingDeg`}
          inputMode="numeric"
          label={t('obstacle.bearing')}
          hint={t('obstacle.bearingHint')}
          suffix={t('degreeSymbol')}
        />
      </FieldRow>
    </Card>
  );
}
