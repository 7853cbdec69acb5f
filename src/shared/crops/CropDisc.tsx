import { sizes } from '../theme/metrics';
import { IconDisc } from '../ui/IconDisc';
import { CropIllustration } from './CropIllustration';

/** The picture at the start of a task, planting or journal tile. */
export function CropDisc({ cropId }: { cropId: string }) {
  return (
    <IconDisc>
      <CropIllustration cropId={cropId} size={sizes.iconLarge} />
    </IconDisc>
  );
}
