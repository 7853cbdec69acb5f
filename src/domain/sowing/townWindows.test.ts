import { loadTownClimate, type TownName } from '../../../test/sowing/bundledClimates';
import { CROP_CATALOG } from '../crops/cropCatalog';
import { indexById } from '../records/collections';
import { computeSowingSchedule } from './sowingSchedule';
import { getSowingTraits } from './sowingTraits';
import { findOpenOrNextWindow } from './upcomingWindow';

const cropsById = indexById(CROP_CATALOG);

function getTraits(cropId: string) {
  return getSowingTraits(cropsById.get(cropId)!);
}

async function findWindow(townName: TownName, cropId: string, date: string) {
  return findOpenOrNextWindow(await loadTownClimate(townName), getTraits(cropId), date);
}

async function isWindowOpen(townName: TownName, cropId: string, monthDay: string) {
  const date = `2027-${monthDay}`;
  const found = await findWindow(townName, cropId, date);
  return found !== null && found.window.outdoorDate <= date;
}

// The dates are model-labelled: one on which local gardeners plant outside, and one on which they do not.
describe.each<[TownName, string, string, string]>([
  ['Leeds', 'tomato', '06-01', '04-15'],
  ['Leeds', 'lettuce', '07-15', '12-01'],
  ['Leeds', 'garlic', '11-15', '07-01'],
  ['Edinburgh', 'potato', '05-05', '08-01'],
  ['Minneapolis', 'tomato', '05-25', '04-25'],
  ['Seattle', 'pea', '05-01', '09-15'],
  ['San Francisco', 'tomato', '06-01', '09-01'],
  ['Dallas', 'lettuce', '08-30', '06-15'],
  ['Madrid', 'lettuce', '04-05', '06-15'],
  ['Houston', 'tomato', '03-25', '05-15'],
  ['Houston', 'tomato', '08-15', '12-01'],
  ['Phoenix', 'garlic', '11-01', '04-01'],
  ['Miami', 'tomato', '10-15', '05-25'],
  ['Delhi', 'pea', '11-10', '05-01'],
  ['Tromsø', 'lettuce', '06-15', '04-15'],
  ['Phoenix', 'okra', '05-15', '12-01'],
  ['Phoenix', 'celery', '11-15', '05-01'],
  ['Plymouth', 'tomato', '06-01', '07-20'],
  ['Melbourne', 'tomato', '11-10', '01-20'],
  ['Melbourne', 'garlic', '04-25', '08-01'],
  ['Canberra', 'tomato', '11-15', '09-15'],
  ['Sydney', 'basil', '11-01', '06-01'],
  ['Auckland', 'sweetcorn', '11-15', '04-01'],
])('in %s, the window for %s', (townName, cropId, openMonthDay, closedMonthDay) => {
  it(`is open on ${openMonthDay} and closed on ${closedMonthDay}`, async () => {
    expect(await isWindowOpen(townName, cropId, openMonthDay)).toBe(true);
    expect(await isWindowOpen(townName, cropId, closedMonthDay)).toBe(false);
  });
});

describe('windows from the bundled climate', () => {
  it('plants garlic in Minneapolis this October for a harvest next summer', async () => {
    const found = await findWindow('Minneapolis', 'garlic', '2027-10-15');

    expect(await isWindowOpen('Minneapolis', 'garlic', '10-15')).toBe(true);
    expect(found?.window.harvestStartDate).toMatch(/^2028-0[678]/);
  });

  it('sows lettuce in Phoenix from November to March, in the season in which the window opened', async () => {
    expect(await findWindow('Phoenix', 'lettuce', '2028-01-15')).toMatchObject({
      season: 2027,
      schedule: { basis: 'temperature' },
      window: { outdoorDate: '2027-11-01', lastSafeSowDate: expect.stringMatching(/^2028-0[23]/) },
    });
  });

  it('grows tomatoes all year in Singapore, which has no frost dates', async () => {
    const climate = await loadTownClimate('Singapore');

    expect(climate.frostDates).toBeNull();
    expect(computeSowingSchedule(climate, getTraits('tomato'), 2027).windows).toMatchObject([
      { outdoorDate: '2027-01-01', lastSafeSowDate: '2027-12-31' },
    ]);
  });

  it('flowers tulips in the Melbourne spring', async () => {
    const found = await findWindow('Melbourne', 'tulip', '2027-05-01');

    expect(found?.window.harvestStartDate).toMatch(/^2027-(09|10)/);
  });

  it('keeps the frost formula for a hardy crop where the winter is mild', async () => {
    const climate = await loadTownClimate('Plymouth');

    expect((await findWindow('Plymouth', 'lettuce', '2027-06-01'))?.window.harvestLimitDate).toBe(
      `2027-${climate.frostDates?.autumnMedian}`,
    );
  });

  it('offers no tomato window in Tromsø', async () => {
    expect(await findWindow('Tromsø', 'tomato', '2027-06-01')).toBeNull();
  });
});
