import { Screen } from '../../../shared/ui/Screen';

export function PrivacyPage() {
  return <Screen title="Privacy">{null}</Screen>;
}
