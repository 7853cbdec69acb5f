import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchClimate } from '../../store/climateActions';
import { useActionRunner } from '../hooks/useActionRunner';
import { useSnackbar } from '../overlays/snackbar';
import { ConnectionErrorCard, LoadingCard, StateCard } from '../ui/StateCard';
import { useMovedTasksText } from './useMovedTasksText';

/** Stands in for any content that needs the climate, and fetches it on request. */
export function MissingClimateCard() {
  const { t } = useTranslation('climate');
  const { runAction, isRunning } = useActionRunner();
  const { showMessage } = useSnackbar();
  const appendMovedTasks = useMovedTasksText();
  const [hasSourceFailed, setHasSourceFailed] = useState(false);

  function startFetch() {
    void runAction(async (context) => {
      setHasSourceFailed(false);
      const result = await fetchClimate(context);
      if (result.isOk) {
        showMessage(appendMovedTasks(t('missing.saved'), result.value));
      } else {
        setHasSourceFailed(true);
      }
    });
  }

  if (isRunning) {
    return <LoadingCard title={t('missing.loading')} />;
  }
  if (hasSourceFailed) {
    return <ConnectionErrorCard message={t('missing.failed')} onRetry={startFetch} />;
  }
  return (
    <StateCard
      icon="snowflake-thermometer"
      accent="blue"
      title={t('missing.title')}
      message={t('missing.message')}
      action={{ label: t('missing.fetch'), icon: 'download-outline', onPress: startFetch }}
    />
  );
}
