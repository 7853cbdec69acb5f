import { screen } from '@testing-library/react-native';
import { buildBed, buildClimateSummary } from '../../../../test/recordBuilders';
import { pressButton, renderPage } from '../../../../test/renderApp';

const beds = [
  buildBed(),
  buildBed({ id: 'second', name: 'Second bed' }),
  buildBed({ id: 'dark', name: 'Dark bed', monthlyEffHours: Array<number>(12).fill(0) }),
];

function renderCrop(bedId: string, cropId: string, isPro = false) {
  return renderPage('CropDetail', { bedId, cropId }, { records: { beds }, settings: { isPro } });
}

describe('CropDetailPage', () => {
  it('opens the succession ladder with its crop and bed', async () => {
    const { store } = await renderCrop('second', 'lettuce', true);

    await pressButton(/^Succession ladder/);
    await pressButton(/^Add \d+ sowings/);

    expect(store.getState().records.plantings[0]).toMatchObject({ bedId: 'second', cropId: 'lettuce' });
  });

  it('marks the succession ladder as paid on the free tier', async () => {
    await renderCrop('bed', 'lettuce');

    expect(screen.getByRole('button', { name: /^Succession ladder.*Pro, Locked$/ })).toBeOnTheScreen();
  });

  it.each([
    ['an overwintered crop', 'bed', 'garlic'],
    ['a crop that is unsuited to the bed', 'dark', 'lettuce'],
  ])('offers no succession ladder for %s', async (_description, bedId, cropId) => {
    await renderCrop(bedId, cropId);

    expect(screen.getByText('About this crop')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Succession ladder/ })).toBeNull();
  });

  it('gives no outdoor advice for a crop that needs a greenhouse', async () => {
    const climateSummaries = [buildClimateSummary({ monthlyMeanC: Array<number>(12).fill(11) })];

    await renderPage(
      'CropDetail',
      { bedId: 'bed', cropId: 'tomato' },
      { records: { beds, climateSummaries } },
    );

    expect(screen.getByText('Needs a greenhouse here')).toBeOnTheScreen();
    expect(screen.queryByText('Worth waiting for warm nights')).toBeNull();
    expect(screen.queryByText('In your other beds')).toBeNull();
  });
});
