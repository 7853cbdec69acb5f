import { screen } from '@testing-library/react-native';
import { buildBed } from '../../../../test/recordBuilders';
import { pressButton, renderPage } from '../../../../test/renderApp';

const darkBed = buildBed({ id: 'dark', name: 'Dark bed', monthlyEffHours: Array<number>(12).fill(0) });
const records = { beds: [darkBed, buildBed()] };

describe('SowNowPage', () => {
  it('names only the beds that suit a crop', async () => {
    await renderPage('SowNow', undefined, { today: '2027-03-20', records });

    expect(
      screen.getByRole('button', { name: 'Tomato, Start indoors until 5 May, Kitchen bed' }),
    ).toBeOnTheScreen();
  });

  it('adds a crop to a bed that suits it', async () => {
    const { store } = await renderPage('SowNow', undefined, { today: '2027-03-20', records });

    await pressButton('Add Tomato');
    await pressButton('Save');

    expect(store.getState().records.plantings).toMatchObject([{ bedId: 'bed', cropId: 'tomato' }]);
  });

  it('shows what opens next when nothing can be started', async () => {
    await renderPage('SowNow', undefined, { today: '2027-12-20', records });

    expect(screen.getByText('Nothing to start this week')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Opens next' })).toBeOnTheScreen();
  });

  it('shows the empty state when no bed has the light for any crop', async () => {
    await renderPage('SowNow', undefined, { records: { beds: [darkBed] } });

    expect(screen.getByText('No crop suits your beds yet')).toBeOnTheScreen();
  });
});
