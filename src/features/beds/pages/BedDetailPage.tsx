import { Screen } from '../../../shared/ui/Screen';

export function BedDetailPage() {
  return <Screen title="BedDetail">{null}</Screen>;
}
