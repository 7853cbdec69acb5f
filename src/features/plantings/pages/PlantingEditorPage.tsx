import { Screen } from '../../../shared/ui/Screen';

export function PlantingEditorPage() {
  return <Screen title="PlantingEditor">{null}</Screen>;
}
