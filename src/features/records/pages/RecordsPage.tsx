import { Screen } from '../../../shared/ui/Screen';

export function RecordsPage() {
  return <Screen title="Records">{null}</Screen>;
}
