import { buildBed } from '../../../test/recordBuilders';
import {
  buildClimate,
  DESERT_CLIMATE,
  EQUATORIAL_CLIMATE,
  SOUTHERN_MARITIME_CLIMATE,
} from '../../../test/sowing/sowingBuilders';
import { CROP_CATALOG } from '../crops/cropCatalog';
import { getYear } from '../dates/isoDate';
import { buildSowNowPlan } from './sowNow';

const crops = CROP_CATALOG.filter(({ id }) => ['tomato', 'carrot', 'garlic'].includes(id));

// In the default climate, tomatoes start indoors from 16 March to 20 April and go out from 4 May to 8 June.
function buildPlan(today: string, beds = [buildBed()], climate = buildClimate()) {
  return buildSowNowPlan({ climate, season: getYear(today) }, crops, beds, today);
}

describe('buildSowNowPlan', () => {
  it('includes a crop that opens on the seventh day', () => {
    expect(buildPlan('2027-03-10').open).toMatchObject([{ crop: { id: 'tomato' }, method: 'startIndoors' }]);
  });

  it('lists what opens next, soonest first, when nothing is open', () => {
    const { open, upcoming } = buildPlan('2027-03-09');

    expect(open).toEqual([]);
    expect(upcoming.map(({ crop }) => crop.id)).toEqual(['tomato', 'carrot', 'garlic']);
  });

  it('offers plants once it is too late for seed', () => {
    expect(buildPlan('2027-05-20').open[0]).toMatchObject({ method: 'plantOut', isLastChance: false });
  });

  it('leaves out indoor starts when filtered to outside', () => {
    const plan = buildSowNowPlan(
      { climate: buildClimate(), season: 2027 },
      crops,
      [buildBed()],
      '2027-03-20',
      'outside',
    );

    expect(plan.open).toEqual([]);
    expect(plan.upcoming[1]).toMatchObject({
      crop: { id: 'tomato' },
      method: 'plantOut',
      startDate: '2027-05-04',
    });
  });

  it('lists a marginal crop after the suited ones', () => {
    const dimBed = buildBed({ monthlyEffHours: Array<number>(12).fill(4.5) });

    expect(buildPlan('2027-05-20', [dimBed]).open).toMatchObject([
      { crop: { id: 'carrot' }, isMarginal: false },
      { crop: { id: 'tomato' }, isMarginal: true },
    ]);
  });

  it('lists a crop that gives only part of its harvest as marginal', () => {
    const frostDates = {
      springMedian: '05-20',
      springSafe: '06-03',
      autumnSafe: '09-01',
      autumnMedian: '09-15',
    };

    // Tomatoes need 94 of the 104 days, which leaves 10 days of harvest.
    expect(buildPlan('2027-06-03', [buildBed()], buildClimate({ frostDates })).open).toContainEqual(
      expect.objectContaining({ method: 'plantOut', endDate: '2027-06-12', isMarginal: true }),
    );
  });

  it('lists a seasonal crop before one that is open all year', () => {
    const brightBed = buildBed({ monthlyEffHours: Array<number>(12).fill(8) });
    const context = { climate: SOUTHERN_MARITIME_CLIMATE, season: 2026 };

    const { open } = buildSowNowPlan(context, crops, [brightBed], '2027-05-15');

    expect(open.map(({ crop }) => crop.id)).toEqual(['garlic', 'carrot']);
  });

  it('offers seed at the end of a season when the window is open all year', () => {
    expect(buildPlan('2027-12-20', [buildBed()], EQUATORIAL_CLIMATE).open[0].method).toBe('startIndoors');
  });

  it('marks a window that closes within the week', () => {
    expect(buildPlan('2027-06-02').open[0]).toMatchObject({ endDate: '2027-06-08', isLastChance: true });
  });

  it('looks into the next season after the last window has closed', () => {
    expect(buildPlan('2027-12-15').upcoming[0]).toMatchObject({ startDate: '2028-03-16' });
  });

  it('leaves out crops that no bed has the light for', () => {
    const darkBed = buildBed({ monthlyEffHours: Array<number>(12).fill(1) });

    expect(buildPlan('2027-05-20', [darkBed])).toEqual({ open: [], upcoming: [] });
  });

  it('gives no last chance at the end of a season when the window is open all year', () => {
    const [tomato] = buildPlan('2027-11-10', [buildBed()], EQUATORIAL_CLIMATE).open;

    expect(tomato).toMatchObject({ isAllYear: true, isLastChance: false });
  });
});

describe('a crop with a spring and an autumn window', () => {
  const tomato = crops.filter(({ id }) => id === 'tomato');
  const buildDesertPlan = (monthlyEffHours) =>
    buildSowNowPlan(
      { climate: DESERT_CLIMATE, season: 2027 },
      tomato,
      [buildBed({ monthlyEffHours })],
      '2027-09-02',
    );

  it('is offered for autumn in a bed that is bright all year', () => {
    expect(buildDesertPlan(Array(12).fill(8)).open).toHaveLength(1);
  });

  it('waits for spring in a bed that is shaded in autumn', () => {
    const plan = buildDesertPlan([8, 8, 8, 8, 8, 8, 8, 1, 1, 1, 1, 1]);

    expect(plan).toMatchObject({ open: [], upcoming: [{ windowIndex: 0 }] });
  });
});
