import { Screen } from '../../../shared/ui/Screen';

export function LearnedDtmPage() {
  return <Screen title="LearnedDtm">{null}</Screen>;
}
