import { act, fireEvent, screen } from '@testing-library/react-native';
import { SLOW_DELAY_MS } from '../../../../dev/fakes/fakeMode';
import { buildBed, buildFrostLog, buildPlanting, buildTask } from '../../../../test/recordBuilders';
import { fillField, pressButton, pressControl, renderPage } from '../../../../test/renderApp';
import { EMPTY_RECORDS } from '../../../domain/records/records';
import { SERVICE_TIMEOUT_MS } from '../../../services/serviceResult';

const FAILING_MODES = ['slow', 'unreachable', 'refusing'] as const;
const LEEDS = 'Leeds, England, United Kingdom';

function renderFreshInstall() {
  return renderPage('Location', undefined, { records: EMPTY_RECORDS });
}

async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function chooseTown(name: string) {
  await fillField('Town or city', name);
  await pressButton(new RegExp(`^${name},`));
}

describe('the town search', () => {
  it.each(FAILING_MODES)('offers a retry when the source is %s', async (mode) => {
    const { services } = await renderFreshInstall();
    services.placeSearch.mode = mode;

    await fillField('Town or city', 'leeds');
    await advanceTime(SERVICE_TIMEOUT_MS);
    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();

    services.placeSearch.mode = 'working';
    await pressButton('Try again');
    expect(screen.getByRole('button', { name: LEEDS })).toBeOnTheScreen();
  });

  it('shows progress while a search is slow', async () => {
    const { services } = await renderFreshInstall();
    services.placeSearch.mode = 'slow';

    await fillField('Town or city', 'leeds');
    await advanceTime(1000);

    expect(screen.getByRole('heading', { name: 'Searching' })).toBeOnTheScreen();
  });

  it('ignores the late outcome of an earlier search', async () => {
    const { services } = await renderFreshInstall();
    services.placeSearch.mode = 'slow';
    await fillField('Town or city', 'lo');
    services.placeSearch.mode = 'working';
    await fillField('Town or city', 'leeds');

    await advanceTime(SLOW_DELAY_MS);

    expect(screen.getByRole('button', { name: LEEDS })).toBeOnTheScreen();
  });

  it('offers coordinates when no town matches', async () => {
    await renderFreshInstall();

    await fillField('Town or city', 'Atlantis');
    await pressButton('Enter coordinates');

    expect(screen.getByLabelText('Latitude')).toBeOnTheScreen();
  });

  it('offers a pasted pair of coordinates as a result', async () => {
    await renderFreshInstall();

    await fillField('Town or city', '-37.81, 144.96');

    expect(screen.getByRole('button', { name: '37.81° S, 144.96° E' })).toBeOnTheScreen();
  });
});

describe('the coordinates form', () => {
  it('splits a pasted pair between both fields and stores every decimal', async () => {
    const { store } = await renderFreshInstall();
    await pressControl('tab', 'Coordinates');

    await fillField('Longitude', '53,796481; −1,547853');
    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('53,796481');
    await pressButton('Use these coordinates');
    await pressButton('Start my garden');

    expect(store.getState().records.gardens).toMatchObject([{ lat: 53.796481, lon: -1.547853 }]);
  });

  it('waits for the end of a pair that is typed into one field', async () => {
    await renderFreshInstall();
    await pressControl('tab', 'Coordinates');

    const pairText = '53.8, -1.55';
    for (let length = 1; length <= pairText.length; length++) {
      await fillField('Latitude', pairText.slice(0, length));
      expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('');
    }
    await pressButton('Use these coordinates');

    expect(screen.getByRole('heading', { name: '53.80° N, 1.55° W' })).toBeOnTheScreen();
  });

  it('names the cause beside each invalid field', async () => {
    await renderFreshInstall();
    await pressControl('tab', 'Coordinates');

    await fillField('Latitude', '144.96');
    await pressButton('Use these coordinates');

    expect(screen.getByText('Enter a latitude from −90 to 90.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a longitude, such as −1.55.')).toBeOnTheScreen();
  });
});

describe('a new garden', () => {
  it.each([
    ['Minneapolis', 'Minneapolis, Minnesota', 'imperial'],
    ['Singapore', 'Singapore', 'metric'],
  ])('in %s is named %j and uses %s units', async (town, name, units) => {
    const { store } = await renderFreshInstall();

    await chooseTown(town);
    await pressButton('Start my garden');

    expect(store.getState()).toMatchObject({ records: { gardens: [{ name }] }, settings: { units } });
  });

  it.each(FAILING_MODES)('is stored only after a retry when the climate source is %s', async (mode) => {
    const { services, store } = await renderFreshInstall();
    services.climateSource.mode = mode;
    await chooseTown('Leeds');

    await pressButton('Start my garden');
    await advanceTime(SLOW_DELAY_MS);
    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
    expect(store.getState().records).toEqual(EMPTY_RECORDS);

    services.climateSource.mode = 'working';
    await pressButton('Try again');
    expect(store.getState().records.climateSummaries).toHaveLength(1);
  });

  it('can start without climate data', async () => {
    const { services, store } = await renderFreshInstall();
    services.climateSource.mode = 'unreachable';
    await chooseTown('Leeds');
    await pressButton('Start my garden');

    await pressButton('Continue without climate data');

    expect(store.getState().records).toMatchObject({
      gardens: [{ name: 'Leeds, England' }],
      climateSummaries: [],
    });
  });

  it('keeps the choice open when the write fails', async () => {
    const { services } = await renderFreshInstall();
    services.database.failingStatementIndex = 0;
    await chooseTown('Leeds');

    await pressButton('Start my garden');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start my garden' })).toBeOnTheScreen();
  });
});

describe('a change of location', () => {
  const records = {
    beds: [buildBed()],
    plantings: [buildPlanting()],
    tasks: [buildTask()],
    frostLogs: [buildFrostLog()],
  };

  it('moves tasks, keeps logged frosts and says how many tasks moved', async () => {
    const { store } = await renderPage('Location', undefined, { records });

    await chooseTown('Leeds');
    await pressButton('Move my garden');

    expect(screen.getByText('Your garden is now at Leeds, England. 1 task moved.')).toBeOnTheScreen();
    expect(store.getState().records.frostLogs).toHaveLength(1);
  });

  it('leaves tasks and deletes logged frosts when asked to', async () => {
    const { store } = await renderPage('Location', undefined, { records });
    await chooseTown('Leeds');

    fireEvent(screen.getByLabelText('Move undone tasks'), 'valueChange', false);
    fireEvent(screen.getByLabelText('Keep logged frosts'), 'valueChange', false);
    await pressButton('Move my garden');

    expect(store.getState().records).toMatchObject({ tasks: [{ plannedDate: '2027-05-04' }], frostLogs: [] });
  });
});
