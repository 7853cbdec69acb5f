import { Screen } from '../../../shared/ui/Screen';

export function CropDetailPage() {
  return <Screen title="CropDetail">{null}</Screen>;
}
