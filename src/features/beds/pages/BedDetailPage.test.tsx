import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { buildBed, buildPlanting } from '../../../../test/recordBuilders';
import { pressButton, pressControl, renderPage } from '../../../../test/renderApp';

const beds = [buildBed()];
const plantings = [
  buildPlanting(),
  buildPlanting({ id: 'past', cropId: 'carrot', season: 2026, weeksIndoors: 0 }),
];

describe('BedDetailPage', () => {
  // The Jest preset's default font scale is 2.
  beforeAll(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } }));

  it('gives each month a class, and plain hours beside effective hours', async () => {
    await renderPage('BedDetail', { bedId: 'bed' }, { records: { beds } });

    expect(screen.getByLabelText(/^June: Full sun, 9\.9 h effective, 16\.\d h plain$/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^March: Part sun, 5\.0 h effective/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^December: Shade, 1\.5 h effective/)).toBeOnTheScreen();
  });

  it('saves a planting in two taps from "Grows well here"', async () => {
    const { store } = await renderPage('BedDetail', { bedId: 'bed' }, { records: { beds } });

    await pressButton('Add Tomato');
    await pressButton('Save');

    expect(store.getState().records.plantings).toMatchObject([{ bedId: 'bed', cropId: 'tomato' }]);
  });

  it('offers to fetch climate data in place of crops when there is none', async () => {
    await renderPage('BedDetail', { bedId: 'bed' }, { records: { beds, climateSummaries: [] } });

    expect(screen.getByRole('button', { name: 'Fetch climate data' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add Tomato' })).toBeNull();
  });

  it('lists only current plantings under Plantings', async () => {
    await renderPage('BedDetail', { bedId: 'bed' }, { records: { beds, plantings } });

    await pressControl('tab', 'Plantings');

    expect(screen.getByRole('button', { name: /^Tomato/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Carrot/ })).toBeNull();
  });

  it('repeats a past planting in this season', async () => {
    const { store } = await renderPage('BedDetail', { bedId: 'bed' }, { records: { beds, plantings } });

    await pressControl('tab', 'History');
    await pressButton('Repeat Carrot');
    await pressButton('Save');

    expect(store.getState().records.plantings.at(-1)).toMatchObject({ cropId: 'carrot', season: 2027 });
  });

  it('opens Rotation guard from History', async () => {
    await renderPage('BedDetail', { bedId: 'bed' }, { records: { beds, plantings } });

    await pressControl('tab', 'History');
    await pressButton(/^Rotation guard/);

    expect(screen.getByText('Rotation guard is part of Pro')).toBeOnTheScreen();
  });

  it('shows the not-found state for a deleted bed', async () => {
    await renderPage('BedDetail', { bedId: 'deleted' });

    expect(screen.getByText('This is no longer in your garden')).toBeOnTheScreen();
  });
});
