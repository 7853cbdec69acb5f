import { Screen } from '../../../shared/ui/Screen';

export function PlantingPage() {
  return <Screen title="Planting">{null}</Screen>;
}
