import { createFakeClimateSource } from '../../dev/fakes/fakeClimateSource';
import { createTestContext } from '../../test/createTestContext';
import { buildBed, buildFrostLog, buildGarden, buildPlanting, buildTask } from '../../test/recordBuilders';
import { countDaysBetween } from '../domain/dates/isoDate';
import { replanTasks } from '../domain/plantings/replanTasks';
import { EMPTY_RECORDS, type Records } from '../domain/records/records';
import { SERVICE_TIMEOUT_MS } from '../services/serviceResult';
import { selectGardenClimate } from './climateSelectors';
import { loadStoredState } from './loadActions';
import { changeLocation, createGarden, createGardenWithoutClimate } from './locationActions';

const MINNEAPOLIS = { name: 'Minneapolis, Minnesota', lat: 44.98, lon: -93.264 };
const MELBOURNE = { name: 'Melbourne, Victoria', lat: -37.81, lon: 144.96 };
const KEEP_AND_MOVE = { shouldMoveTasks: true, shouldKeepFrostLogs: true };

const LONDON_RECORDS = {
  gardens: [buildGarden({ ownSpringMedian: '04-01', ownAutumnMedian: '11-01' })],
  frostLogs: [buildFrostLog()],
  beds: [buildBed()],
  plantings: [buildPlanting()],
  tasks: [
    buildTask({ kind: 'startIndoors', plannedDate: '2027-02-25', actualDate: '2027-02-25' }),
    buildTask({ kind: 'transplant', plannedDate: '2027-04-15' }),
    buildTask({ kind: 'harvestStart', plannedDate: '2027-07-04' }),
  ],
};

async function createContext(records: Partial<Records>) {
  const climateSource = createFakeClimateSource();
  const context = await createTestContext({ records, services: { climateSource } });

  async function readStoredState() {
    await loadStoredState(context);
    return context.store.getState();
  }
  return { context, climateSource, readStoredState };
}

afterEach(() => jest.useRealTimers());

describe('createGarden', () => {
  it('stores the garden with its time zone, climate and units', async () => {
    const { context, readStoredState } = await createContext(EMPTY_RECORDS);

    await createGarden(context, MINNEAPOLIS, 'imperial');

    const { records, settings } = await readStoredState();
    expect(records.gardens).toMatchObject([
      { ...MINNEAPOLIS, tz: 'America/Chicago', climateFetchedAt: expect.any(String) },
    ]);
    expect(records.climateSummaries).toMatchObject([{ gardenId: records.gardens[0].id }]);
    expect(settings.units).toBe('imperial');
  });

  it.each(['slow', 'unreachable', 'refusing'] as const)(
    'stores nothing when the climate source is %s',
    async (mode) => {
      const { context, climateSource, readStoredState } = await createContext(EMPTY_RECORDS);
      climateSource.mode = mode;
      jest.useFakeTimers();

      const pendingResult = createGarden(context, MINNEAPOLIS, 'imperial');
      await jest.advanceTimersByTimeAsync(2 * SERVICE_TIMEOUT_MS);

      expect(await pendingResult).toMatchObject({ isOk: false });
      expect(await readStoredState()).toMatchObject({
        records: EMPTY_RECORDS,
        settings: { units: 'metric' },
      });
    },
  );

  it('stores no garden when the write of its climate fails', async () => {
    const { context, readStoredState } = await createContext(EMPTY_RECORDS);
    Object.assign(context.services.database, { failingStatementIndex: 1 });

    await expect(createGarden(context, MINNEAPOLIS, 'metric')).rejects.toThrow();

    expect((await readStoredState()).records).toEqual(EMPTY_RECORDS);
  });

  it('refuses a second garden', async () => {
    const { context } = await createContext(LONDON_RECORDS);

    await expect(createGarden(context, MINNEAPOLIS, 'metric')).rejects.toThrow('found a garden');
  });
});

describe('createGardenWithoutClimate', () => {
  it('stores the garden alone', async () => {
    const { context, readStoredState } = await createContext(EMPTY_RECORDS);

    await createGardenWithoutClimate(context, MINNEAPOLIS, 'metric');

    expect((await readStoredState()).records).toMatchObject({
      gardens: [{ ...MINNEAPOLIS, climateFetchedAt: null }],
      climateSummaries: [],
    });
  });
});

describe('changeLocation', () => {
  it('plans an unstarted planting for the next spring of the other hemisphere', async () => {
    const tasks = LONDON_RECORDS.tasks.map((task) => ({ ...task, actualDate: null }));
    const { context, readStoredState } = await createContext({
      ...LONDON_RECORDS,
      tasks,
      plantings: [buildPlanting({ season: 2026 })],
    });

    await changeLocation(context, MELBOURNE, KEEP_AND_MOVE);

    const { records } = await readStoredState();
    expect(records.tasks.find(({ kind }) => kind === 'transplant').plannedDate).toMatch(/^2027-(09|10|11)/);
  });

  it('keeps the spacing of a succession in the other hemisphere', async () => {
    const plantings = ['first', 'second'].map((id) => buildPlanting({ id }));
    const tasks = [
      buildTask({ id: 'first-task', plantingId: 'first', plannedDate: '2027-05-04' }),
      buildTask({ id: 'second-task', plantingId: 'second', plannedDate: '2027-05-18' }),
    ];
    const { context, readStoredState } = await createContext({ ...LONDON_RECORDS, plantings, tasks });

    await changeLocation(context, MELBOURNE, KEEP_AND_MOVE);

    const { records } = await readStoredState();
    const [first, second] = records.tasks.filter(({ kind }) => kind === 'transplant');
    expect(countDaysBetween(first.plannedDate, second.plannedDate)).toBe(14);
  });

  it('stops counting the confirmed frosts of the other hemisphere', async () => {
    const { context } = await createContext({
      frostLogs: [buildFrostLog({ date: '2026-04-05', isConfirmed: true })],
    });

    await changeLocation(context, MELBOURNE, KEEP_AND_MOVE);

    const state = context.store.getState();
    expect(selectGardenClimate(state).frostDates.springMedian).toBe(
      state.records.climateSummaries[0].lastSpringMedian,
    );
  });

  it('recomputes the light of every bed', async () => {
    const { context, readStoredState } = await createContext(LONDON_RECORDS);

    await changeLocation(context, MELBOURNE, KEEP_AND_MOVE);

    const [{ monthlyEffHours }] = (await readStoredState()).records.beds;
    expect(monthlyEffHours[11]).toBeCloseTo(9.1, 0);
    expect(monthlyEffHours[5]).toBeCloseTo(3.0, 0);
  });

  it('replaces the time zone and the climate, and clears the own frost dates', async () => {
    const { context, readStoredState } = await createContext(LONDON_RECORDS);

    await changeLocation(context, MELBOURNE, KEEP_AND_MOVE);

    expect((await readStoredState()).records).toMatchObject({
      gardens: [{ ...MELBOURNE, tz: 'Australia/Melbourne', ownSpringMedian: null, ownAutumnMedian: null }],
      climateSummaries: [{ lastSpringMedian: expect.stringMatching(/^1[01]-/) }],
    });
  });

  it('moves the undone tasks to the new frost dates and counts them', async () => {
    const { context, readStoredState } = await createContext(LONDON_RECORDS);

    const result = await changeLocation(context, MINNEAPOLIS, {
      shouldMoveTasks: true,
      shouldKeepFrostLogs: false,
    });

    const { tasks, climateSummaries } = (await readStoredState()).records;
    expect(result).toEqual({ isOk: true, value: { movedTaskCount: 2 } });
    expect(tasks[0]).toEqual(LONDON_RECORDS.tasks[0]);
    expect(tasks[1].plannedDate).toBe(`2027-${climateSummaries[0].lastSpringSafe}`);
  });

  it('keeps the dates of tasks that were not to move, also at a later replanning', async () => {
    const { context, readStoredState } = await createContext(LONDON_RECORDS);

    const result = await changeLocation(context, MINNEAPOLIS, { ...KEEP_AND_MOVE, shouldMoveTasks: false });

    const { records, today } = await readStoredState();
    expect(result).toEqual({ isOk: true, value: { movedTaskCount: 0 } });
    expect(records.tasks.map((task) => task.plannedDate)).toEqual(['2027-02-25', '2027-04-15', '2027-07-04']);
    expect(replanTasks(records, today)).toEqual([]);
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('with shouldKeepFrostLogs %s leaves %d frost logs', async (shouldKeepFrostLogs, expectedCount) => {
    const { context, readStoredState } = await createContext(LONDON_RECORDS);

    await changeLocation(context, MINNEAPOLIS, { shouldMoveTasks: true, shouldKeepFrostLogs });

    expect((await readStoredState()).records.frostLogs).toHaveLength(expectedCount);
  });

  it('changes nothing when the climate source fails', async () => {
    const { context, climateSource, readStoredState } = await createContext(LONDON_RECORDS);
    climateSource.mode = 'refusing';

    expect(await changeLocation(context, MELBOURNE, KEEP_AND_MOVE)).toMatchObject({ isOk: false });
    expect((await readStoredState()).records).toMatchObject(LONDON_RECORDS);
  });

  it.each([0, 1, 2, 3, 4])('changes nothing when statement %d fails', async (failingStatementIndex) => {
    const { context, readStoredState } = await createContext(LONDON_RECORDS);
    Object.assign(context.services.database, { failingStatementIndex });

    const choices = { shouldMoveTasks: true, shouldKeepFrostLogs: false };
    await expect(changeLocation(context, MINNEAPOLIS, choices)).rejects.toThrow();

    expect((await readStoredState()).records).toMatchObject(LONDON_RECORDS);
  });
});
