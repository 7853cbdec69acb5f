import { Screen } from '../../../shared/ui/Screen';

export function PaywallPage() {
  return <Screen title="Paywall">{null}</Screen>;
}
