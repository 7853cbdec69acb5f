import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatSeason } from '../../../domain/dates/season';
import type { Bed } from '../../../domain/records/bed';
import type { Crop } from '../../../domain/records/crop';
import type { Planting } from '../../../domain/records/planting';
import { findLatestConflict } from '../../../domain/tools/rotationGrid';
import { formatFamily } from '../../../shared/crops/familyText';
import { useAppState, useComputedState } from '../../../shared/hooks/useAppContext';
import { AppText } from '../../../shared/ui/AppText';
import { Button } from '../../../shared/ui/Button';
import { Chip } from '../../../shared/ui/Chip';
import { Notice } from '../../../shared/ui/Notice';
import { Row } from '../../../shared/ui/Stack';
import { selectCropsById } from '../../../store/cropSelectors';
import { selectHemisphere } from '../../../store/gardenSelectors';
import { selectRotationHistoryByBedId } from '../../../store/plantingSelectors';

const MAX_SUGGESTED_BED_COUNT = 3;

interface RotationWarningProps {
  crop: Crop;
  planting: Pick<Planting, 'id' | 'season'>;
  bed: Bed;
  /** The beds with enough light for `crop`. */
  brightBeds: readonly Bed[];
  onChooseBed(bedId: string): void;
}

export function RotationWarning({ crop, planting, bed, brightBeds, onChooseBed }: RotationWarningProps) {
  const { t } = useTranslation('plantings');
  const navigation = useNavigation();
  const historyByBedId = useComputedState(selectRotationHistoryByBedId);
  const cropsById = useAppState(selectCropsById);
  const hemisphere = useAppState(selectHemisphere);
  const findConflict = ({ id: bedId }: Bed) =>
    findLatestConflict(
      { bedId, family: crop.family, season: planting.season },
      (historyByBedId.get(bedId) ?? []).filter((entry) => entry.plantingId !== planting.id),
    );

  const latestConflict = findConflict(bed);
  if (!latestConflict || crop.family === null) {
    return null;
  }
  const clearBeds = brightBeds
    .filter((other) => findConflict(other) === null)
    .slice(0, MAX_SUGGESTED_BED_COUNT);
  const message = t('rotation.message', {
    crop: cropsById.get(latestConflict.cropId)?.name ?? crop.name,
    season: formatSeason(hemisphere, latestConflict.season),
  });
  return (
    <Notice
      kind="warning"
      icon="autorenew"
      title={t('rotation.title', { family: formatFamily(crop.family) })}
      message={message}
    >
      <AppText variant="label">
        {t(clearBeds.length > 0 ? 'rotation.suggestion' : 'rotation.noSuggestion')}
      </AppText>
      {clearBeds.length > 0 && (
        <Row isWrapping>
          {clearBeds.map(({ id, name }) => (
            <Chip key={id} icon="arrow-right" label={name} onPress={() => onChooseBed(id)} />
          ))}
        </Row>
      )}
      <Button
        variant="text"
        label={t('rotation.open')}
        onPress={() => navigation.navigate('RotationGuard')}
      />
    </Notice>
  );
}
