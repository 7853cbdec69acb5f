import { Screen } from '../../../shared/ui/Screen';

export function SunRibbonPage() {
  return <Screen title="SunRibbon">{null}</Screen>;
}
