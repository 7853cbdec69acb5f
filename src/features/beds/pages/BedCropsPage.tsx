import { Screen } from '../../../shared/ui/Screen';

export function BedCropsPage() {
  return <Screen title="BedCrops">{null}</Screen>;
}
