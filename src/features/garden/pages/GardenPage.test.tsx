import { screen } from '@testing-library/react-native';
import {
  buildBed,
  buildClimateSummary,
  buildGarden,
  buildObstacle,
  buildPlanting,
  buildTask,
} from '../../../../test/recordBuilders';
import { pressButton, renderApp } from '../../../../test/renderApp';
import { computeMonthlyEffectiveHours, computeOpenSkyHours } from '../../../domain/sun/effectiveHours';

function getBedHours(bedName: string): number {
  const card = screen.getByRole('button', { name: new RegExp(`^${bedName}, `) });
  return Number(
    /, ([\d.]+)\u00A0h in June/.exec(card.props['aria-label'] ?? card.props.accessibilityLabel)?.[1],
  );
}

describe('GardenPage', () => {
  it('shows "Add your first bed" and no bed in a new garden (acceptance check 1)', async () => {
    await renderApp();

    expect(screen.getByRole('heading', { name: 'Add your first bed' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /over the year/ })).toBeNull();
  });

  it('gives an east bed behind a fence fewer June hours than an open south bed (acceptance check 2)', async () => {
    const garden = buildGarden({ lat: 51.5 });
    const fence = buildObstacle({ bedId: 'east', bearingDeg: 270, distanceM: 1, heightM: 3 });
    const southBed = buildBed({ id: 'south', name: 'South bed', facingDeg: 180 });
    const eastBed = buildBed({ id: 'east', name: 'East bed', facingDeg: 90 });
    const beds = [
      { ...southBed, monthlyEffHours: computeMonthlyEffectiveHours(garden, southBed, []) },
      { ...eastBed, monthlyEffHours: computeMonthlyEffectiveHours(garden, eastBed, [fence]) },
    ];

    await renderApp({ records: { gardens: [garden], beds, obstacles: [fence] } });

    expect(getBedHours('East bed')).toBeLessThan(getBedHours('South bed'));
  });

  it('shows December hours in the southern hemisphere', async () => {
    const garden = buildGarden({ lat: -37.81, lon: 144.96, tz: 'Australia/Melbourne' });
    const beds = [buildBed({ monthlyEffHours: computeOpenSkyHours(garden) })];

    await renderApp({ records: { gardens: [garden], climateSummaries: [], beds } });

    expect(screen.getByRole('button', { name: /Full sun, 9\.[01] h in December/ })).toBeOnTheScreen();
  });

  it('counts due and overdue tasks and leads to Calendar', async () => {
    const tasks = [
      buildTask({ kind: 'startIndoors', plannedDate: '2027-02-25' }),
      buildTask({ kind: 'transplant', plannedDate: '2027-03-01' }),
      buildTask({ kind: 'harvestStart', plannedDate: '2027-07-01' }),
    ];
    await renderApp({
      today: '2027-03-01',
      records: { beds: [buildBed()], plantings: [buildPlanting()], tasks },
    });

    await pressButton('Today, 2 tasks, 1 overdue');

    expect(screen.getByRole('heading', { name: 'Calendar' })).toBeOnTheScreen();
  });

  it.each([
    ['2027-04-13', '21 days, to the safe date'],
    ['2027-05-04', 'Today, is the safe date'],
    ['2027-10-10', '1 day, until frost is a risk'],
    ['2027-10-15', 'Frost risk, Even money on 25 Oct'],
    ['2027-12-31', '125 days, to the safe date'],
  ])('on %s the zone tile reads "%s"', async (today, expectedText) => {
    await renderApp({ today });

    expect(screen.getByRole('button', { name: `Zone card, ${expectedText}` })).toBeOnTheScreen();
  });

  it('shows no countdown where frost is rare', async () => {
    const noDates = {
      lastSpringMedian: null,
      lastSpringSafe: null,
      firstAutumnMedian: null,
      firstAutumnSafe: null,
    };
    const summary = buildClimateSummary({ frostPattern: 'rare', seasonDays: null, ...noDates });

    await renderApp({ records: { climateSummaries: [summary] } });

    expect(screen.getByRole('button', { name: 'Zone card, Mild, Frost is rare here' })).toBeOnTheScreen();
  });

  it('offers to fetch climate data when there is none', async () => {
    await renderApp({ records: { climateSummaries: [] } });

    expect(screen.getByRole('button', { name: 'Zone card, No dates, Fetch climate data' })).toBeOnTheScreen();
  });
});
