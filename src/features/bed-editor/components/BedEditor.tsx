import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { useBackButton } from '../../../shared/hooks/useBackButton';
import { ModalPage } from '../../../shared/overlays/ModalPage';
import { Button, type ButtonProps } from '../../../shared/ui/Button';
import { SegmentedControl } from '../../../shared/ui/SegmentedControl';
import { StepProgress } from '../../../shared/ui/StepProgress';
import { useBedCommands } from '../hooks/useBedCommands';
import { useBedForm } from '../hooks/useBedForm';
import { EDITOR_STEPS, useEditorSteps } from '../hooks/useEditorSteps';
import { CurrentStep } from './CurrentStep';

/** A new bed goes through the steps in order. An existing bed has them as tabs and saves from any. */
export function BedEditor({ bedId, isNewBed }: { bedId: string; isNewBed: boolean }) {
  const { t } = useTranslation(['bedEditor', 'common']);
  const bedForm = useBedForm(bedId);
  const steps = useEditorSteps(bedForm);
  const { submitBed, requestDeletion, isRunning } = useBedCommands(
    bedId,
    isNewBed,
    bedForm.form.formState.isDirty,
  );
  const isFocused = useIsFocused();
  useBackButton(steps.openPreviousStep, isFocused && isNewBed && steps.stepIndex > 0);
  // The tabs or the progress bar move first, and the step follows in a transition.
  const visibleStep = useDeferredValue(steps.step);

  const saveAction: ButtonProps = {
    label: t('save'),
    isBusy: isRunning,
    onPress: bedForm.form.handleSubmit(submitBed, steps.showFirstError),
  };

  if (!isNewBed) {
    const choices = EDITOR_STEPS.map((step) => ({ value: step, label: t(`steps.${step}`) }));
    return (
      <ModalPage
        title={t('editTitle')}
        scrollViewRef={steps.scrollViewRef}
        pinnedContent={
          <SegmentedControl
            kind="tabs"
            label={t('stepsLabel')}
            choices={choices}
            value={steps.step}
            onChange={steps.openStep}
          />
        }
        actions={[saveAction]}
      >
        <CurrentStep step={visibleStep} bedForm={bedForm} />
        {visibleStep === 'size' && (
          <Button
            variant="danger"
            icon="trash-can-outline"
            label={t('delete.action')}
            onPress={requestDeletion}
          />
        )}
      </ModalPage>
    );
  }

  const stepNumber = steps.stepIndex + 1;
  const backAction: ButtonProps = {
    label: t('common:back'),
    variant: 'secondary',
    onPress: steps.openPreviousStep,
  };
  const forwardAction = steps.isLastStep
    ? saveAction
    : { label: t('common:next'), onPress: steps.openNextStep };
  return (
    <ModalPage
      title={t('newTitle')}
      scrollViewRef={steps.scrollViewRef}
      pinnedContent={
        <StepProgress
          label={t('progress', { number: stepNumber, total: EDITOR_STEPS.length })}
          completedCount={stepNumber}
          stepCount={EDITOR_STEPS.length}
        />
      }
      actions={steps.stepIndex === 0 ? [forwardAction] : [backAction, forwardAction]}
    >
      <CurrentStep step={visibleStep} bedForm={bedForm} />
    </ModalPage>
  );
}
