import type { BedForm } from '../hooks/useBedForm';
import { useBedLayout } from '../hooks/useBedLayout';
import type { EditorStep } from '../hooks/useEditorSteps';
import { FacingStep } from './FacingStep';
import { ShadeStep } from './ShadeStep';
import { SizeStep } from './SizeStep';

const STEP_COMPONENTS = { size: SizeStep, facing: FacingStep, shade: ShadeStep };

/** Holds the layout across the steps, below the page's frame, so that a drag does not render the frame. */
export function CurrentStep({ step, bedForm }: { step: EditorStep; bedForm: BedForm }) {
  const StepComponent = STEP_COMPONENTS[step];
  return <StepComponent bedForm={useBedLayout(bedForm)} />;
}
