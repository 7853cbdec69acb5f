import { Screen } from '../../../shared/ui/Screen';

export function CalendarPage() {
  return <Screen title="Calendar">{null}</Screen>;
}
