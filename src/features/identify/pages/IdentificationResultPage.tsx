import { Screen } from '../../../shared/ui/Screen';

export function IdentificationResultPage() {
  return <Screen title="IdentificationResult">{null}</Screen>;
}
