import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ServiceResult } from '../../services/serviceResult';
import type { AppContext } from '../../store/appContext';
import { useActionRunner } from '../hooks/useActionRunner';
import { Sheet } from '../overlays/Sheet';
import { Notice } from '../ui/Notice';
import type { LocationCandidate } from './locationCandidate';

export interface CandidateProps {
  candidate: LocationCandidate;
  onClose(): void;
}

interface CandidateSheetProps<Value> extends CandidateProps {
  confirmLabel: string;
  /** Resolves with an error result when the climate source fails. */
  saveLocation(context: AppContext): Promise<ServiceResult<Value>>;
  onSaved?(value: Value): void;
  failureMessage: string;
  /** Offered beside the retry, after a failure. */
  fallback?: { label: string; saveLocation(context: AppContext): Promise<void> };
  children: ReactNode;
}

/** Confirms a chosen location, and shows the progress and failure of its climate lookup. */
export function CandidateSheet<Value>({
  candidate,
  onClose,
  confirmLabel,
  saveLocation,
  onSaved,
  failureMessage,
  fallback,
  children,
}: CandidateSheetProps<Value>) {
  const { t } = useTranslation(['location', 'common']);
  const { runAction, isRunning } = useActionRunner();
  const [hasFailed, setHasFailed] = useState(false);

  async function confirmLocation() {
    setHasFailed(false);
    const actionResult = await runAction(saveLocation);
    if (!actionResult.isOk) {
      return;
    }
    const serviceResult = actionResult.value;
    if (serviceResult.isOk) {
      onSaved?.(serviceResult.value);
    } else {
      setHasFailed(true);
    }
  }

  function closeUnlessSaving() {
    if (!isRunning) {
      onClose();
    }
  }

  const idleLabel = hasFailed ? t('common:retry') : confirmLabel;
  const confirmAction = {
    label: isRunning ? t('loadingClimate') : idleLabel,
    isBusy: isRunning,
    onPress: confirmLocation,
  };
  const fallbackActions =
    hasFailed && fallback
      ? [
          {
            label: fallback.label,
            variant: 'secondary' as const,
            onPress: () => runAction(fallback.saveLocation),
          },
        ]
      : [];

  return (
    <Sheet
      title={candidate.title}
      subtitle={candidate.subtitle}
      onClose={closeUnlessSaving}
      actions={[...fallbackActions, confirmAction]}
    >
      {hasFailed && (
        <Notice kind="error" icon="wifi-off" title={t('common:needsConnection')} message={failureMessage} />
      )}
      {children}
    </Sheet>
  );
}
