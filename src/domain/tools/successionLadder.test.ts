import fc from 'fast-check';
import { buildPlanting } from '../../../test/recordBuilders';
import {
  buildClimate,
  DESERT_CLIMATE,
  EQUATORIAL_CLIMATE,
  SOUTHERN_MARITIME_CLIMATE,
} from '../../../test/sowing/sowingBuilders';
import { CROP_CATALOG } from '../crops/cropCatalog';
import { addDays, countDaysBetween } from '../dates/isoDate';
import { planPlanting } from '../plantings/plantingPlan';
import { isOutdoorTask } from '../plantings/taskStatus';
import { indexById } from '../records/collections';
import { buildLadderDrafts, MAX_SOWING_COUNT, planLadder, suggestLadderCrops } from './successionLadder';

const climate = buildClimate();
const cropsById = indexById(CROP_CATALOG);
const radish = cropsById.get('radish')!;

it('sows every intervalDays from today up to and including the last safe sow', () => {
  // 10 October less 25 days to maturity, 14 of autumn slowdown and 10 of harvest is 22 August.
  expect(planLadder({ climate, crop: radish, intervalDays: 14, today: '2027-07-25' })).toEqual({
    season: 2027,
    outdoorDates: ['2027-07-25', '2027-08-08', '2027-08-22'],
    lastSafeSowDate: '2027-08-22',
    isTruncated: false,
  });
});

it('plans the next season after the last safe sow', () => {
  expect(planLadder({ climate, crop: radish, intervalDays: 14, today: '2027-08-23' })?.season).toBe(2028);
});

it('stops at MAX_SOWING_COUNT', () => {
  const ladder = planLadder({ climate, crop: radish, intervalDays: 3, today: '2027-01-01' });

  expect(ladder?.outdoorDates).toHaveLength(MAX_SOWING_COUNT);
  expect(ladder?.isTruncated).toBe(true);
});

it.each(['garlic', 'asparagus'])('returns null for %s, which is not an annual', (cropId) => {
  expect(
    planLadder({ climate, crop: cropsById.get(cropId)!, intervalDays: 14, today: '2027-03-01' }),
  ).toBeNull();
});

it.each([0, 2, 91, 7.5, NaN])('rejects intervalDays %d', (intervalDays) => {
  expect(() => planLadder({ climate, crop: radish, intervalDays, today: '2027-03-01' })).toThrow(RangeError);
});

it('gives drafts that go outside on their dates, inside a window and with no task in the past', () => {
  const inputArbitrary = fc.record({
    climate: fc.constantFrom(climate, DESERT_CLIMATE, EQUATORIAL_CLIMATE, SOUTHERN_MARITIME_CLIMATE),
    crop: fc.constantFrom(...CROP_CATALOG),
    intervalDays: fc.integer({ min: 3, max: 90 }),
    today: fc.nat(365).map((dayCount) => addDays('2027-01-01', dayCount)),
  });
  fc.assert(
    fc.property(inputArbitrary, (input) => {
      const ladder = planLadder(input);
      fc.pre(ladder !== null);
      const dates = ladder.outdoorDates;
      const drafts = buildLadderDrafts(ladder, input.crop, { bedId: 'bed', variety: null });
      const plans = drafts.map((draft) => planPlanting({ ...input, draft }));

      expect(dates.length).toBeGreaterThan(0);
      expect(plans.map(({ tasks }) => tasks.find(isOutdoorTask)?.plannedDate)).toEqual(dates);
      expect(plans.filter(({ windowFit }) => windowFit.type !== 'open')).toEqual([]);
      expect(plans.flatMap(({ tasks }) => tasks).filter((task) => task.plannedDate < input.today)).toEqual(
        [],
      );
      dates.slice(1).forEach((date, index) => {
        expect(countDaysBetween(dates[index], date)).toBeGreaterThanOrEqual(input.intervalDays);
      });
    }),
  );
});

it('suggests the most often planted quick crop first, and no slow crop', () => {
  const plantings = [buildPlanting({ cropId: 'radish' }), buildPlanting({ cropId: 'tomato' })];
  const cropIds = suggestLadderCrops(CROP_CATALOG, plantings).map((crop) => crop.id);

  expect(cropIds[0]).toBe('radish');
  expect(cropIds).not.toContain('tomato');
});
