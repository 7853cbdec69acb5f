/** @jest-environment ./test/timeZones/timeZoneEnvironment.js */
import fc from 'fast-check';
import { buildClimateSummary, buildGarden } from '../../../test/recordBuilders';
import { describeInTimeZones } from '../../../test/timeZones/describeInTimeZones';
import { CROP_CATALOG } from '../crops/cropCatalog';
import { addDays, countDaysBetween } from '../dates/isoDate';
import { resolveGardenClimate } from '../frost/resolveGardenClimate';
import type { ClimateSummary } from '../records/garden';
import { START_METHODS, type Task } from '../records/planting';
import { createEditDraft, createPlantingDraft, createRepeatDraft, type PlantingDraft } from './plantingDraft';
import { planPlanting, type PlantingPlan } from './plantingPlan';
import { getTaskStage } from './taskStatus';

function buildClimate(summary: Partial<ClimateSummary> = {}, lat = 51.5) {
  const gardens = [buildGarden({ lat })];
  return resolveGardenClimate({ gardens, climateSummaries: [buildClimateSummary(summary)], frostLogs: [] })!;
}

/** Even money on 20 April and 25 October; safe on 4 May. */
const TEMPERATE = buildClimate();
const MINNEAPOLIS = buildClimate(
  {
    lastSpringMedian: '04-28',
    lastSpringSafe: '05-12',
    firstAutumnMedian: '10-08',
    firstAutumnSafe: '09-24',
    winterMinC: -28,
  },
  45,
);
const CANBERRA = buildClimate(
  {
    lastSpringMedian: '10-10',
    lastSpringSafe: '10-24',
    firstAutumnMedian: '04-25',
    firstAutumnSafe: '04-11',
  },
  -35.3,
);
const PHOENIX = buildClimate(
  {
    frostPattern: 'rare',
    lastSpringMedian: null,
    lastSpringSafe: null,
    firstAutumnMedian: null,
    firstAutumnSafe: null,
    winterMinC: 0,
    monthlyMeanC: [13, 15, 19, 23, 28, 33, 35, 34, 31, 25, 18, 13],
    monthlyMeanMinC: [8, 9, 12, 16, 21, 26, 29, 28, 25, 18, 12, 7],
    monthlyHeatDays: [0, 0, 5, 14, 27, 30, 31, 31, 29, 20, 3, 0],
  },
  33.4,
);

const getCrop = (cropId: string) => CROP_CATALOG.find((crop) => crop.id === cropId)!;

/** A catalogue tomato spends 49 days indoors, matures in 80 and crops for 30. */
function planCrop(
  cropId: string,
  today: string,
  overrides: Partial<PlantingDraft> = {},
  climate = TEMPERATE,
) {
  const crop = getCrop(cropId);
  return planPlanting({ climate, crop, today, draft: { ...createPlantingDraft(crop, 'bed'), ...overrides } });
}

function planEdit(
  existing: Pick<PlantingPlan, 'planting' | 'tasks'>,
  today: string,
  overrides: Partial<PlantingDraft>,
  climate = TEMPERATE,
) {
  const draft = { ...createEditDraft(existing.planting), ...overrides };
  return planPlanting({ climate, crop: getCrop(draft.cropId), today, draft, existing });
}

function getPlannedDates({ tasks }: PlantingPlan) {
  return Object.fromEntries(tasks.map((task) => [task.kind, task.plannedDate]));
}

describeInTimeZones(() => {
  it('dates a tender crop from the safe date', () => {
    expect(getPlannedDates(planCrop('tomato', '2027-02-01'))).toEqual({
      startIndoors: '2027-03-16',
      transplant: '2027-05-04',
      lastSow: '2027-06-23',
      harvestStart: '2027-07-23',
    });
  });

  it('sows a hardy crop outside on the median date', () => {
    expect(getPlannedDates(planCrop('carrot', '2027-02-01'))).toEqual({
      directSow: '2027-04-20',
      lastSow: '2027-07-19',
      harvestStart: '2027-06-29',
    });
  });

  it('starts today when the indoor date has passed', () => {
    expect(getPlannedDates(planCrop('tomato', '2027-04-01'))).toMatchObject({
      startIndoors: '2027-04-01',
      transplant: '2027-05-20',
    });
  });
});

describe('a new planting', () => {
  it('transplants bought plants today on 10 June', () => {
    expect(getPlannedDates(planCrop('tomato', '2027-06-10', { startMethod: 'boughtPlants' }))).toEqual({
      transplant: '2027-06-10',
      lastSow: '2027-06-23',
      harvestStart: '2027-08-29',
    });
  });

  it('can be saved with the days of harvest that a late start leaves', () => {
    const plan = planCrop('tomato', '2027-07-03', { startMethod: 'boughtPlants' });

    expect(plan).toMatchObject({ canSave: true, windowFit: { type: 'partial', harvestDayCount: 20 } });
    expect(getPlannedDates(plan).lastSow).toBeUndefined();
  });

  it('can be saved when the season fits only part of the harvest window', () => {
    const plan = planCrop('tomato', '2027-02-01', { dtm: 150 });

    expect(plan).toMatchObject({ canSave: true, windowFit: { type: 'partial', harvestDayCount: 10 } });
  });

  it('cannot be saved when the crop would never mature', () => {
    expect(planCrop('tomato', '2027-02-01', { dtm: 200 })).toMatchObject({
      canSave: false,
      windowFit: { type: 'noWindow', reason: 'seasonTooShort' },
    });
  });

  it('goes to next season once no harvest is possible', () => {
    expect(getPlannedDates(planCrop('tomato', '2027-08-01')).transplant).toBe('2028-05-04');
  });

  it('cannot be saved in a chosen season whose window has closed', () => {
    expect(planCrop('tomato', '2027-08-01', { season: 2027 })).toMatchObject({
      canSave: false,
      windowFit: { type: 'closed' },
    });
  });

  it('keeps a tender crop that was sown early indoors until the safe date', () => {
    const plan = planCrop('tomato', '2027-03-01', { pastStart: { stage: 'indoor', date: '2027-02-01' } });

    expect(plan.tasks.slice(0, 2)).toMatchObject([
      { actualDate: '2027-02-01' },
      { plannedDate: '2027-05-04' },
    ]);
  });

  it('has only its harvest left when it is already outside', () => {
    const plan = planCrop('tomato', '2027-06-01', { pastStart: { stage: 'outdoor', date: '2027-05-10' } });

    expect(plan.tasks).toMatchObject([
      { kind: 'transplant', actualDate: '2027-05-10' },
      { kind: 'harvestStart', plannedDate: '2027-07-29' },
    ]);
  });

  it('rejects a past start in the future', () => {
    const pastStart = { stage: 'outdoor', date: '2027-06-02' } as const;

    expect(() => planCrop('tomato', '2027-06-01', { pastStart })).toThrow('received 2027-06-02');
  });

  it('plants garlic in a Minneapolis October for the next summer', () => {
    expect(getPlannedDates(planCrop('garlic', '2027-10-15', {}, MINNEAPOLIS))).toMatchObject({
      directSow: '2027-10-15',
      harvestStart: '2028-07-17',
    });
  });

  it('accepts asparagus planted in 2015 with nothing left to do', () => {
    const plan = planCrop('asparagus', '2027-06-01', { pastStart: { stage: 'outdoor', date: '2015-04-12' } });

    expect(plan).toMatchObject({
      canSave: true,
      planting: { season: 2015 },
      tasks: [{ actualDate: '2015-04-12' }],
    });
  });

  it('belongs to the season of the previous spring in a southern January', () => {
    const plan = planCrop('carrot', '2028-01-05', {}, CANBERRA);

    expect([plan.planting.season, getPlannedDates(plan).directSow]).toEqual([2027, '2028-01-05']);
  });

  it('uses a winter window that opened in the previous season', () => {
    const plan = planCrop('lettuce', '2028-01-05', { weeksIndoors: 0 }, PHOENIX);

    expect([plan.planting.season, getPlannedDates(plan).directSow]).toEqual([2027, '2028-01-05']);
  });

  it('waits for a later outdoor date that the draft asks for', () => {
    const plan = planCrop('carrot', '2027-03-01', { earliestOutdoorDate: '2027-05-18' });

    expect(getPlannedDates(plan).directSow).toBe('2027-05-18');
  });

  it.each(['2027-09-01', '2028-02-01'])('repeats a 2027 planting in 2028 on %s', (today) => {
    const { planting } = planCrop('tomato', '2027-04-01', { variety: 'Sungold', notes: 'Split in August' });

    const plan = planCrop('tomato', today, createRepeatDraft(planting, Number(today.slice(0, 4))));

    expect(plan.planting).toMatchObject({ season: 2028, variety: 'Sungold', notes: '' });
    expect(getPlannedDates(plan).transplant).toBe('2028-05-04');
  });
});

describe('an edited planting', () => {
  function planTomatoWith(kind: Task['kind'], edit: Partial<Task>) {
    const { planting, tasks } = planCrop('tomato', '2027-02-01');
    return { planting, tasks: tasks.map((task) => (task.kind === kind ? { ...task, ...edit } : task)) };
  }

  it('keeps a done task whole', () => {
    const existing = planTomatoWith('startIndoors', { actualDate: '2027-03-18', notes: 'Heat mat' });

    const plan = planEdit(existing, '2027-04-01', { weeksIndoors: 8 });

    expect(plan.tasks[0]).toEqual(existing.tasks[0]);
    expect(getPlannedDates(plan).transplant).toBe('2027-05-20');
  });

  it('turns the transplant into a direct sowing and keeps its notes', () => {
    const plan = planEdit(planTomatoWith('transplant', { notes: 'Canes first' }), '2027-02-01', {
      weeksIndoors: 0,
    });

    expect(plan.tasks[0]).toMatchObject({ kind: 'directSow', notes: 'Canes first' });
  });

  it('skips an indoor start that is no longer needed but has notes', () => {
    const existing = planTomatoWith('startIndoors', { notes: 'Heat mat' });

    const plan = planEdit(existing, '2027-02-01', { startMethod: 'boughtPlants' });

    expect(plan.tasks[0]).toMatchObject({ kind: 'startIndoors', notes: 'Heat mat', isSkipped: true });
  });

  it('brings a late start forward when plants are bought instead', () => {
    const plan = planEdit(planCrop('tomato', '2027-05-01'), '2027-05-10', { startMethod: 'boughtPlants' });

    expect(getPlannedDates(plan).transplant).toBe('2027-05-10');
  });

  it('moves a rescheduled task to the new season', () => {
    const existing = planTomatoWith('transplant', { plannedDate: '2027-05-09', isRescheduled: true });

    expect(getPlannedDates(planEdit(existing, '2027-03-01', { season: 2028 })).transplant).toBe('2028-05-04');
  });
});

describe('for any crop, climate and day', () => {
  const caseArbitrary = fc.record({
    cropId: fc.constantFrom(...CROP_CATALOG.map((crop) => crop.id)),
    climate: fc.constantFrom(TEMPERATE, MINNEAPOLIS, CANBERRA, PHOENIX),
    today: fc.integer({ min: 0, max: 730 }).map((dayCount) => addDays('2027-01-01', dayCount)),
    startMethod: fc.constantFrom(...START_METHODS),
    pastStage: fc.constantFrom(null, null, 'outdoor' as const),
    dayCount: fc.integer({ min: 0, max: 400 }),
  });
  type PlanCase = typeof caseArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

  function checkProperty(check: (plan: PlantingPlan, planCase: PlanCase) => void) {
    const property = fc.property(caseArbitrary, (planCase) => {
      const { cropId, climate, today, startMethod, pastStage, dayCount } = planCase;
      const pastStart = pastStage && { stage: pastStage, date: addDays(today, -dayCount) };
      check(planCrop(cropId, today, { startMethod, pastStart }, climate), planCase);
    });
    fc.assert(property, { numRuns: 500 });
  }

  it('nothing starts overdue', () => {
    checkProperty(({ tasks }, { today }) => {
      expect(tasks.filter((task) => task.actualDate === null && task.plannedDate < today)).toEqual([]);
    });
  });

  it('the default season can be saved unless the climate has no window', () => {
    checkProperty(({ canSave, windowFit }) => expect(canSave || windowFit.type === 'noWindow').toBe(true));
  });

  it('an annual that is not yet outside is harvested dtm days after its outdoor date', () => {
    checkProperty(({ tasks, traits }, { pastStage }) => {
      const getDate = (stage: string) => tasks.find((task) => getTaskStage(task) === stage)!.plannedDate;
      if (traits.lifecycle === 'annual' && pastStage === null) {
        expect(countDaysBetween(getDate('outdoor'), getDate('harvest'))).toBe(traits.dtm);
      }
    });
  });

  it('saving it again on a later day changes no task', () => {
    checkProperty((plan, { today, dayCount, climate }) => {
      if (plan.canSave) {
        expect(planEdit(plan, addDays(today, dayCount), {}, climate).tasks).toEqual(plan.tasks);
      }
    });
  });
});
