import { Screen } from '../../../shared/ui/Screen';

export function IdentifyPage() {
  return <Screen title="Identify">{null}</Screen>;
}
