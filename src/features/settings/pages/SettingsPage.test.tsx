import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { pressButton, pressControl, renderPage } from '../../../../test/renderApp';

describe('SettingsPage', () => {
  it('saves the units, theme and reminder hour', async () => {
    const { store } = await renderPage('Settings');

    await pressControl('radio', 'Feet, °F');
    await pressControl('radio', 'Light');
    await pressButton(/^Daily reminder/);
    await pressControl('radio', '06:00');

    expect(store.getState().settings).toMatchObject({ units: 'imperial', theme: 'light', reminderHour: 6 });
  });

  it.each([
    [{}, 'You are on the free plan'],
    [{ isPro: true }, 'Your subscription is active'],
    [{ isPro: true, trialEndsAt: new Date(2027, 2, 8, 12).toISOString() }, 'Free trial until 8 March'],
    [{ hasBeenPro: true }, 'Your subscription has ended'],
  ])('describes the subscription %j', async (settings, expectedText) => {
    await renderPage('Settings', undefined, { settings });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the disclaimer', async () => {
    await renderPage('Settings');

    expect(screen.getByText(/not professional agricultural or safety advice/)).toBeOnTheScreen();
  });

  it('opens the privacy page', async () => {
    await renderPage('Settings');

    await pressButton(/^Privacy/);

    expect(screen.getByRole('heading', { name: 'We collect nothing about you' })).toBeOnTheScreen();
  });

  it('shows an error when the license of a credit cannot be opened', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No browser'));
    await renderPage('Settings');
    await pressButton(/^Credits/);

    await pressControl('link', /^GeoNames/);

    expect(Linking.openURL).toHaveBeenCalledWith('https://creativecommons.org/licenses/by/4.0/');
    expect(screen.getByText('That page could not be opened.')).toBeOnTheScreen();
  });
});
