import { Screen } from '../../../shared/ui/Screen';

export function GardenPage() {
  return <Screen title="Garden">{null}</Screen>;
}
