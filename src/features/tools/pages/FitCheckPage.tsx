import { Screen } from '../../../shared/ui/Screen';

export function FitCheckPage() {
  return <Screen title="FitCheck">{null}</Screen>;
}
