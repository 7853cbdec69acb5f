import { useTranslation } from 'react-i18next';
import type { Crop } from '../../../../domain/records/crop';
import { findLatestConflict } from '../../../../domain/tools/rotationGrid';
import { useComputedState } from '../../../../shared/hooks/useAppContext';
import { Notice } from '../../../../shared/ui/Notice';
import { selectRotationHistoryByBedId } from '../../../../store/plantingSelectors';
import { useRecordText } from '../../hooks/useRecordText';

interface LadderRotationNoticeProps {
  bedId: string;
  crop: Crop;
  season: number;
}

export function LadderRotationNotice({ bedId, crop, season }: LadderRotationNoticeProps) {
  const { t } = useTranslation('tools');
  const { formatConflict } = useRecordText();
  const bedHistory = useComputedState(selectRotationHistoryByBedId).get(bedId) ?? [];
  const conflict = findLatestConflict({ bedId, family: crop.family, season }, bedHistory);
  return (
    conflict && (
      <Notice
        kind="warning"
        icon="autorenew"
        title={t('ladder.rotationTitle')}
        message={formatConflict({ cropId: crop.id, season }, conflict)}
      />
    )
  );
}
