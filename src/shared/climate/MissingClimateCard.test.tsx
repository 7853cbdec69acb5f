import { act, screen } from '@testing-library/react-native';
import { createFakeClimateSource } from '../../../dev/fakes/fakeClimateSource';
import { SLOW_DELAY_MS, type FakeMode } from '../../../dev/fakes/fakeMode';
import { buildGarden } from '../../../test/recordBuilders';
import { pressButton, renderComponent } from '../../../test/renderApp';
import { SERVICE_TIMEOUT_MS } from '../../services/serviceResult';
import { MissingClimateCard } from './MissingClimateCard';

const RECORDS = { gardens: [buildGarden({ climateFetchedAt: null })], climateSummaries: [] };

async function startFetch(mode: FakeMode) {
  const climateSource = createFakeClimateSource(mode);
  const { store } = await renderComponent(<MissingClimateCard />, {
    records: RECORDS,
    services: { climateSource },
  });
  await pressButton('Fetch climate data');
  return { store, climateSource };
}

it.each(['unreachable', 'refusing'] as const)(
  'needs a connection and stores nothing when the source is %s',
  async (mode) => {
    const { store } = await startFetch(mode);

    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
    expect(store.getState().records).toMatchObject(RECORDS);
  },
);

it('shows progress until the timeout, and ignores the late reply of a slow source', async () => {
  const { store } = await startFetch('slow');
  expect(screen.getByText('Fetching climate data')).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(SERVICE_TIMEOUT_MS));
  expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(SLOW_DELAY_MS));

  expect(store.getState().records).toMatchObject(RECORDS);
});

it('stores the climate when a retry succeeds', async () => {
  const { store, climateSource } = await startFetch('unreachable');

  climateSource.mode = 'working';
  await pressButton('Try again');

  expect(screen.getByText('Climate data is ready.')).toBeOnTheScreen();
  expect(store.getState().records.climateSummaries).toHaveLength(1);
});
