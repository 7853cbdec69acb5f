import { Screen } from '../../../shared/ui/Screen';

export function CreditsPage() {
  return <Screen title="Credits">{null}</Screen>;
}
