import { Screen } from '../../../shared/ui/Screen';

export function BedEditorPage() {
  return <Screen title="BedEditor">{null}</Screen>;
}
