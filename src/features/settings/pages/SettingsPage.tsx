import { Screen } from '../../../shared/ui/Screen';

export function SettingsPage() {
  return <Screen title="Settings">{null}</Screen>;
}
