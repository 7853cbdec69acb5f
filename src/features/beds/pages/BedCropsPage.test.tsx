import { screen } from '@testing-library/react-native';
import { buildBed, buildClimateSummary } from '../../../../test/recordBuilders';
import { fillField, pressButton, pressControl, renderPage } from '../../../../test/renderApp';

const shadyBed = buildBed({ monthlyEffHours: Array<number>(12).fill(3) });

function renderCrops(records = {}) {
  return renderPage('BedCrops', { bedId: 'bed' }, { records: { beds: [shadyBed], ...records } });
}

describe('BedCropsPage', () => {
  it('gives a crop its indoor start, outdoor date and last safe sow (acceptance check 6)', async () => {
    const summary = buildClimateSummary({ firstAutumnMedian: '10-10', firstAutumnSafe: '09-26' });
    await renderCrops({ beds: [buildBed()], climateSummaries: [summary] });

    const name = 'Tomato: Start indoors 16 March, Plant out 4 May, Last safe sow 8 June';
    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  });

  it('gives the hours and months that rule a crop out', async () => {
    await renderCrops();

    await pressControl('tab', /^Unsuited/);

    const name = /^Tomato, Too shady: gets 3\.0 h from May to Oct; needs 5\.0 h/;
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('searches across the three verdicts', async () => {
    await renderCrops();

    await fillField('Search crops', ' zucchini ');

    expect(screen.getByRole('button', { name: /^Courgette, Unsuited/ })).toBeOnTheScreen();
  });

  it('offers a custom crop when nothing matches', async () => {
    await renderCrops();

    await fillField('Search crops', 'yacon');

    expect(screen.getByRole('button', { name: 'Add your own crop' })).toBeOnTheScreen();
  });

  it('opens a crop with its dates, notes and the verdict of another bed', async () => {
    await renderCrops({ beds: [buildBed(), { ...shadyBed, id: 'shady', name: 'Shady bed' }] });

    await pressButton(/^Tomato, Gets/);

    expect(screen.getByText('Last indoor start')).toBeOnTheScreen();
    expect(screen.getByText(/^Nights typically reach 10 °C around/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Shady bed, Unsuited · Too shady/ })).toBeOnTheScreen();
  });

  it('shows no date without climate data', async () => {
    await renderCrops({ climateSummaries: [] });

    expect(screen.getByRole('button', { name: 'Fetch climate data' })).toBeOnTheScreen();
    expect(screen.queryByText('Last safe sow')).toBeNull();
  });
});
