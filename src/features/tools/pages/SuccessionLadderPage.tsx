import { Screen } from '../../../shared/ui/Screen';

export function SuccessionLadderPage() {
  return <Screen title="SuccessionLadder">{null}</Screen>;
}
