import { CropIllustration } from '../../../shared/crops/CropIllustration';
import { Row } from '../../../shared/ui/Stack';

const MAX_CROP_COUNT = 3;

interface CropIllustrationRowProps {
  /** The first three distinct crops are drawn. */
  cropIds: readonly string[];
  size: number;
}

export function CropIllustrationRow({ cropIds, size }: CropIllustrationRowProps) {
  return (
    <Row gap="xxs">
      {[...new Set(cropIds)].slice(0, MAX_CROP_COUNT).map((cropId) => (
        <CropIllustration key={cropId} cropId={cropId} size={size} />
      ))}
    </Row>
  );
}
