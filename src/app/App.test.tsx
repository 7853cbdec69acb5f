import { act, render, screen } from '@testing-library/react-native';
import { createTestContext } from '../../test/createTestContext';
import { buildBed } from '../../test/recordBuilders';
import { pressButton, pressControl, renderApp, renderComponent } from '../../test/renderApp';
import { AppText } from '../shared/ui/AppText';
import { readRecords } from '../storage/recordRepository';
import { App } from './App';

async function renderWithUnopenableDatabase() {
  const { services } = await createTestContext({ records: { beds: [buildBed()] } });
  services.database.isOpenFailing = true;
  render(<App services={services} />);
  await screen.findByText('Your garden could not be opened');
  return services;
}

describe('a database that fails to open', () => {
  it('shows an error in place of an empty garden', async () => {
    await renderWithUnopenableDatabase();

    expect(screen.queryByRole('tab', { name: 'Garden' })).toBeNull();
  });

  it('keeps its records', async () => {
    const { database } = await renderWithUnopenableDatabase();

    expect((await readRecords(database)).beds).toEqual([buildBed()]);
  });

  it('opens on retry', async () => {
    const { database } = await renderWithUnopenableDatabase();
    database.isOpenFailing = false;

    await pressButton('Try again');

    expect(await screen.findByRole('tab', { name: 'Garden', selected: true })).toBeOnTheScreen();
  });
});

describe('the running app', () => {
  it('selects a pressed tab', async () => {
    await renderApp();

    await pressControl('tab', 'Journal');

    expect(screen.getByRole('tab', { name: 'Journal', selected: true })).toBeOnTheScreen();
  });

  it('opens Calendar when a reminder is tapped', async () => {
    const { services } = await renderApp();

    await act(async () => services.reminderScheduler.tapReminder());

    expect(screen.getByRole('tab', { name: 'Calendar', selected: true })).toBeOnTheScreen();
  });

  it('moves to the next day when midnight passes', async () => {
    const { services, store } = await renderApp({ today: '2027-03-31' });
    services.clock.now = new Date('2027-04-01T00:00:10');

    await act(async () => jest.advanceTimersByTime(30_000));

    expect(store.getState().today).toBe('2027-04-01');
  });
});

describe('a render error', () => {
  it('offers a way back into the app', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    let isFailing = true;
    function FailingComponent() {
      if (isFailing) {
        throw new Error('Injected render failure');
      }
      return <AppText>Recovered</AppText>;
    }
    await renderComponent(<FailingComponent />);
    isFailing = false;

    await pressButton('Back to my garden');

    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });
});
