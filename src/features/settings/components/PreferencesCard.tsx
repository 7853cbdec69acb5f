import { minutesInHour } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { RANGES } from '../../../domain/records/limits';
import { THEME_PREFERENCES, type Settings } from '../../../domain/settings/settings';
import { formatClockTime } from '../../../shared/format/dateText';
import { SegmentedField } from '../../../shared/forms/SegmentedField';
import { SelectField } from '../../../shared/forms/SelectField';
import { useActionRunner } from '../../../shared/hooks/useActionRunner';
import { useAppState } from '../../../shared/hooks/useAppContext';
import { UnitsField } from '../../../shared/location/UnitsField';
import { Card } from '../../../shared/ui/Card';
import { updateSettings } from '../../../store/settingsActions';

const REMINDER_HOURS = Array.from({ length: RANGES.reminderHour.max + 1 }, (_, hour) => hour);

export function PreferencesCard() {
  const { t } = useTranslation('settings');
  const { units, theme, reminderHour } = useAppState((state) => state.settings);
  const isReminderDenied = useAppState(
    (state) => state.settings.hasAskedReminderPermission && state.reminderPermission === 'denied',
  );
  const { runAction } = useActionRunner();

  function saveSettings(update: Partial<Settings>) {
    return runAction((context) => updateSettings(context, update));
  }

  return (
    <Card>
      <UnitsField value={units} onChange={(value) => saveSettings({ units: value })} />
      <SegmentedField
        label={t('theme.label')}
        hint={t('theme.hint')}
        choices={THEME_PREFERENCES.map((value) => ({ value, label: t(`theme.${value}`) }))}
        value={theme}
        onChange={(value) => saveSettings({ theme: value })}
      />
      <SelectField
        label={t('reminder.label')}
        hint={t(isReminderDenied ? 'reminder.denied' : 'reminder.hint')}
        choices={REMINDER_HOURS.map((value) => ({ value, label: formatClockTime(value * minutesInHour) }))}
        value={reminderHour}
        onChange={(value) => saveSettings({ reminderHour: value })}
      />
    </Card>
  );
}
