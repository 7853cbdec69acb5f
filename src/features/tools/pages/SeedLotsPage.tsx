import { Screen } from '../../../shared/ui/Screen';

export function SeedLotsPage() {
  return <Screen title="SeedLots">{null}</Screen>;
}
