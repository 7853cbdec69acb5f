import { Screen } from '../../../shared/ui/Screen';

export function SowNowPage() {
  return <Screen title="SowNow">{null}</Screen>;
}
