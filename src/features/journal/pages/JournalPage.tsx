import { Screen } from '../../../shared/ui/Screen';

export function JournalPage() {
  return <Screen title="Journal">{null}</Screen>;
}
