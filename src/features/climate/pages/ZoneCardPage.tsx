import { Screen } from '../../../shared/ui/Screen';

export function ZoneCardPage() {
  return <Screen title="ZoneCard">{null}</Screen>;
}
