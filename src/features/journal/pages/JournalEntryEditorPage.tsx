import { Screen } from '../../../shared/ui/Screen';

export function JournalEntryEditorPage() {
  return <Screen title="JournalEntryEditor">{null}</Screen>;
}
