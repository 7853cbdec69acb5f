import { Screen } from '../../../shared/ui/Screen';

export function ToolsPage() {
  return <Screen title="Tools">{null}</Screen>;
}
