import { act, screen } from '@testing-library/react-native';
import { emulateAndroidBackButton } from '../../test/androidBackButton';
import { fillField, pressButton, pressControl, renderApp } from '../../test/renderApp';

async function openFrostLogSheet() {
  await pressButton(/^Zone card/);
  await pressButton(/^Frost dates/);
  await pressButton('Log a frost');
}

describe('a page that a tapped reminder hides', () => {
  it('does not cover Calendar with its sheet', async () => {
    const { services } = await renderApp();
    await openFrostLogSheet();

    await act(async () => services.reminderScheduler.tapReminder());

    expect(screen.getByRole('tab', { name: 'Calendar', selected: true })).toBeOnTheScreen();
  });

  it('shows its sheet again when its tab is selected', async () => {
    const { services } = await renderApp();
    await openFrostLogSheet();
    await act(async () => services.reminderScheduler.tapReminder());

    await pressControl('tab', 'Garden');

    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });

  it('leaves Android’s back button to the navigator', async () => {
    const { pressBackButton } = emulateAndroidBackButton();
    const { services } = await renderApp();
    await pressButton('Add a bed');
    await fillField('Name', 'Herb bed');
    await pressButton('Next');
    await act(async () => services.reminderScheduler.tapReminder());

    await pressBackButton();

    expect(screen.getByText('Which way does it face?')).toBeOnTheScreen();
  });
});
