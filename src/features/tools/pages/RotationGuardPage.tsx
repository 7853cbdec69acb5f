import { Screen } from '../../../shared/ui/Screen';

export function RotationGuardPage() {
  return <Screen title="RotationGuard">{null}</Screen>;
}
