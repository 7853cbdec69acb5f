import { Screen } from '../../../shared/ui/Screen';

export function LocationPage() {
  return <Screen title="Location">{null}</Screen>;
}
