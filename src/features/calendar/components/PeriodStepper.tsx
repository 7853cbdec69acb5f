import { AppText } from '../../../shared/ui/AppText';
import { IconButton } from '../../../shared/ui/IconButton';
import { Row } from '../../../shared/ui/Stack';

interface PeriodStepperProps {
  title: string;
  previousLabel: string;
  nextLabel: string;
  onStep(offset: -1 | 1): void;
}

export function PeriodStepper({ title, previousLabel, nextLabel, onStep }: PeriodStepperProps) {
  return (
    <Row isSpread>
      <IconButton icon="chevron-left" variant="plain" label={previousLabel} onPress={() => onStep(-1)} />
      <AppText variant="heading" role="heading" align="center">
        {title}
      </AppText>
      <IconButton icon="chevron-right" variant="plain" label={nextLabel} onPress={() => onStep(1)} />
    </Row>
  );
}
