import { Screen } from '../../../shared/ui/Screen';

export function FrostPage() {
  return <Screen title="Frost">{null}</Screen>;
}
