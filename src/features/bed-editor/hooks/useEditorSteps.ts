import { useRef, useState } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { Keyboard, type ScrollView } from 'react-native';
import type { BedFormValues } from '../bedForm';
import type { BedForm } from './useBedForm';

export const EDITOR_STEPS = ['size', 'facing', 'shade'] as const;
export type EditorStep = (typeof EDITOR_STEPS)[number];

const STEP_FIELDS: Record<EditorStep, (keyof BedFormValues)[]> = {
  size: ['name', 'widthM', 'lengthM'],
  facing: ['facingDeg'],
  shade: ['obstacles'],
};

export function useEditorSteps({ form, selectObstacle }: BedForm) {
  const [step, setStep] = useState<EditorStep>('size');
  const scrollViewRef = useRef<ScrollView>(null);
  const stepIndex = EDITOR_STEPS.indexOf(step);

  function openStep(nextStep: EditorStep) {
    Keyboard.dismiss();
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
    setStep(nextStep);
  }

  async function openNextStep() {
    const names = STEP_FIELDS[step];
    // A touched field revalidates as it is typed in, so that its error clears as soon as it is fixed.
    names.forEach((name) => form.setValue(name, form.getValues(name), { shouldTouch: true }));
    if (await form.trigger(names, { shouldFocus: true })) openStep(EDITOR_STEPS[stepIndex + 1]);
  }

  /** Brings the first error into view, which may be on another step or in an obstacle that is not selected. */
  function showFirstError(errors: FieldErrors<BedFormValues>) {
    const invalidStep = EDITOR_STEPS.find((candidate) => STEP_FIELDS[candidate].some((name) => errors[name]));
    if (invalidStep && invalidStep !== step) openStep(invalidStep);
    if (Array.isArray(errors.obstacles)) selectObstacle(errors.obstacles.findIndex(Boolean));
  }

  return {
    step,
    stepIndex,
    isLastStep: stepIndex === EDITOR_STEPS.length - 1,
    scrollViewRef,
    openStep,
    openNextStep,
    openPreviousStep: () => openStep(EDITOR_STEPS[stepIndex - 1]),
    showFirstError,
  };
}
