import { Screen } from '../../../shared/ui/Screen';

export function OnboardingPage() {
  return <Screen title="Onboarding">{null}</Screen>;
}
