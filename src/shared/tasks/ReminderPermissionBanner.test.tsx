import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildBed, buildPlanting, buildTask } from '../../../test/recordBuilders';
import { pressButton, renderComponent } from '../../../test/renderApp';
import { refillReminders } from '../../store/reminderSync';
import { ReminderPermissionBanner } from './ReminderPermissionBanner';

async function renderDeniedBanner(hasAskedReminderPermission: boolean) {
  const context = await renderComponent(<ReminderPermissionBanner />, {
    records: { beds: [buildBed()], plantings: [buildPlanting()], tasks: [buildTask()] },
    settings: { hasAskedReminderPermission },
  });
  context.services.reminderScheduler.permission = 'denied';
  await act(() => refillReminders(context));
}

it('requests permission the first time and disappears once it is granted', async () => {
  await renderDeniedBanner(false);

  await pressButton('Turn on reminders');

  expect(screen.queryByText('Reminders are off')).toBeNull();
});

it("opens the phone's settings after a refusal", async () => {
  await renderDeniedBanner(true);

  await pressButton('Open phone settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});
