import { useTranslation } from 'react-i18next';
import type { ClimateCommit } from '../../store/climateActions';

/** Returns a function that appends to `message` how many tasks `commit` moved, if any. */
export function useMovedTasksText(): (message: string, commit: ClimateCommit) => string {
  const { t } = useTranslation('climate');
  return (message, { movedTaskCount }) =>
    movedTaskCount === 0 ? message : t('movedTasks', { message, count: movedTaskCount });
}
