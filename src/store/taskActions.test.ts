/** @jest-environment ./test/timeZones/timeZoneEnvironment.js */
import { createPlantingContext } from '../../test/createPlantingContext';
import { buildClimateSummary } from '../../test/recordBuilders';
import { describeInTimeZones } from '../../test/timeZones/describeInTimeZones';
import { parseIsoDate, toIsoDate } from '../domain/dates/isoDate';
import { replanTasks } from '../domain/plantings/replanTasks';
import { readRecords } from '../storage/recordRepository';
import type { AppContext } from './appContext';
import { completeTask, reopenTask, rescheduleTask, skipTask } from './taskActions';
import { selectOpenTasks, selectTaskCounts, selectTasksInRange, selectTaskStatus } from './taskSelectors';

describeInTimeZones(() => {
  it('stores a picked 10 May as 2027-05-10', async () => {
    const { context, getTask } = await createPlantingContext();

    await rescheduleTask(context, getTask('transplant'), toIsoDate(parseIsoDate('2027-05-10')));

    const { tasks } = await readRecords(context.services.database);
    expect(tasks.find((task) => task.kind === 'transplant')?.plannedDate).toBe('2027-05-10');
  });
});

describe('completeTask', () => {
  it('stamps today, keeps the planned date and moves the later tasks', async () => {
    const { context, getTask, setToday } = await createPlantingContext();
    setToday('2027-03-26');

    await completeTask(context, getTask('startIndoors'));

    expect(getTask('startIndoors')).toMatchObject({ plannedDate: '2027-03-16', actualDate: '2027-03-26' });
    expect(getTask('transplant').plannedDate).toBe('2027-05-14');
    expect(getTask('harvestStart').plannedDate).toBe('2027-08-02');
  });

  it("never moves a tender crop's transplant before the safe date", async () => {
    const { context, getTask } = await createPlantingContext();

    await completeTask(context, getTask('startIndoors'));

    expect(getTask('transplant').plannedDate).toBe('2027-05-04');
  });

  it('moves the later tasks again when the date is corrected', async () => {
    const { context, getTask, setToday } = await createPlantingContext();
    setToday('2027-05-20');
    await completeTask(context, getTask('transplant'));

    await completeTask(context, getTask('transplant'), '2027-05-10');

    expect(getTask('harvestStart').plannedDate).toBe('2027-07-29');
  });

  it('leaves only the harvest open once the planting is outside', async () => {
    const { context, getTask, setToday } = await createPlantingContext();
    setToday('2027-05-04');

    await completeTask(context, getTask('transplant'));

    expect(selectOpenTasks(context.store.getState())).toEqual([getTask('harvestStart')]);
  });

  it('is undone together with the tasks that it moved', async () => {
    const { context, getTask, getRecords, setToday } = await createPlantingContext();
    const expectedTasks = getRecords().tasks;
    setToday('2027-05-20');

    await (await completeTask(context, getTask('transplant'))).undoChanges();

    expect(getRecords().tasks).toEqual(expectedTasks);
  });

  it('rejects a date in the future', async () => {
    const { context, getTask } = await createPlantingContext();

    await expect(completeTask(context, getTask('transplant'), '2027-03-02')).rejects.toThrow(
      'received 2027-03-02',
    );
  });
});

describe('rescheduling, skipping and reopening', () => {
  it('moves the indoor start and the harvest with a rescheduled transplant', async () => {
    const { context, getTask } = await createPlantingContext();

    await rescheduleTask(context, getTask('transplant'), '2027-05-14');

    expect([getTask('startIndoors').plannedDate, getTask('harvestStart').plannedDate]).toEqual([
      '2027-03-26',
      '2027-08-02',
    ]);
  });

  it('does not count a skipped task', async () => {
    const { context, getTask, setToday } = await createPlantingContext();
    setToday('2027-05-04');
    expect(selectTaskCounts(context.store.getState())).toEqual({ dueCount: 1, overdueCount: 1 });

    await skipTask(context, getTask('startIndoors'));

    expect(selectTaskCounts(context.store.getState())).toEqual({ dueCount: 1, overdueCount: 0 });
  });

  it('moves the later tasks back when a task is reopened', async () => {
    const { context, getTask, setToday } = await createPlantingContext();
    setToday('2027-03-26');
    await completeTask(context, getTask('startIndoors'));

    await reopenTask(context, getTask('startIndoors'));

    expect(getTask('transplant').plannedDate).toBe('2027-05-04');
  });
});

describe('superseded tasks', () => {
  const listOpenKinds = (context: AppContext) =>
    selectOpenTasks(context.store.getState()).map((task) => task.kind);

  it('are not open while the first harvest is done', async () => {
    const { context, getTask } = await createPlantingContext();

    await completeTask(context, getTask('harvestStart'));

    expect(listOpenKinds(context)).toEqual([]);
  });

  it.each(['2027-03-01', '2027-05-20'])(
    'are restored when the first harvest is reopened on %s',
    async (today) => {
      const { context, getTask, getRecords, setToday } = await createPlantingContext();
      const expectedTasks = getRecords().tasks;
      setToday(today);
      await completeTask(context, getTask('harvestStart'));

      await reopenTask(context, getTask('harvestStart'));

      expect(getRecords().tasks).toEqual(expectedTasks);
      expect(listOpenKinds(context)).toHaveLength(4);
    },
  );

  it('include the deadline and the harvest while the outdoor task is skipped', async () => {
    const { context, getTask } = await createPlantingContext();

    await skipTask(context, getTask('transplant'));
    expect(listOpenKinds(context)).toEqual(['startIndoors']);

    await reopenTask(context, getTask('transplant'));
    expect(listOpenKinds(context)).toHaveLength(4);
  });
});

describe('the order of stages', () => {
  it.each([
    ['startIndoors', '2027-05-15', 'transplant', '2027-05-14'],
    ['transplant', '2027-07-02', 'harvestStart', '2027-07-01'],
    ['transplant', '2027-03-31', 'startIndoors', '2027-04-01'],
    ['harvestStart', '2027-05-13', 'transplant', '2027-05-14'],
  ] as const)('rejects %s on %s with %s rescheduled to %s', async (kind, date, fixedKind, fixedDate) => {
    const { context, getTask } = await createPlantingContext();
    await rescheduleTask(context, getTask(fixedKind), fixedDate);

    await expect(rescheduleTask(context, getTask(kind), date)).rejects.toThrow(`received ${date}`);
  });

  it('moves a rescheduled harvest when the transplant moves past it', async () => {
    const { context, getTask } = await createPlantingContext();
    await rescheduleTask(context, getTask('harvestStart'), '2027-05-10');

    await rescheduleTask(context, getTask('startIndoors'), '2027-03-26');

    expect(getTask('harvestStart')).toMatchObject({ plannedDate: '2027-08-02', isRescheduled: false });
  });
});

describe('task selectors', () => {
  it.each([
    ['2027-06-22', 'upcoming'],
    ['2027-06-23', 'due'],
    ['2027-06-24', 'obsolete'],
  ])('on %s, a deadline of 23 June is %s', async (today, expectedStatus) => {
    const { context, getTask, setToday } = await createPlantingContext();
    setToday(today);

    expect(selectTaskStatus(context.store.getState(), getTask('lastSow'))).toBe(expectedStatus);
  });

  it('finds a done task on its actual date', async () => {
    const { context, getTask } = await createPlantingContext();

    await completeTask(context, getTask('startIndoors'));

    expect(selectTasksInRange(context.store.getState(), '2027-03-01', '2027-03-01')).toEqual([
      getTask('startIndoors'),
    ]);
  });
});

describe('replanTasks', () => {
  async function createReplanSetup() {
    const setup = await createPlantingContext();
    const replanWithSafeDate = (lastSpringSafe: string, today = '2027-03-01') => {
      const climateSummaries = [buildClimateSummary({ lastSpringMedian: '04-01', lastSpringSafe })];
      const tasks = replanTasks({ ...setup.getRecords(), climateSummaries }, today);
      return Object.fromEntries(tasks.map((task) => [task.kind, task.plannedDate]));
    };
    return { ...setup, replanWithSafeDate };
  }

  it('returns nothing while the dates that the planting uses are unchanged', async () => {
    const { replanWithSafeDate } = await createReplanSetup();

    expect(replanWithSafeDate('05-04', '2027-06-01')).toEqual({});
  });

  it('returns the tasks that follow a later safe date', async () => {
    const { replanWithSafeDate } = await createReplanSetup();

    expect(replanWithSafeDate('05-11')).toEqual({
      startIndoors: '2027-03-23',
      transplant: '2027-05-11',
      harvestStart: '2027-07-30',
    });
  });

  it('does not move a task into the past', async () => {
    const { replanWithSafeDate } = await createReplanSetup();

    expect(replanWithSafeDate('04-15', '2027-03-10')).toMatchObject({
      startIndoors: '2027-03-10',
      transplant: '2027-04-28',
    });
  });

  it("leaves last season's abandoned planting", async () => {
    const { replanWithSafeDate } = await createReplanSetup();

    expect(replanWithSafeDate('05-11', '2028-04-01')).toEqual({});
  });

  it('leaves superseded tasks', async () => {
    const { context, getTask, replanWithSafeDate } = await createReplanSetup();
    await completeTask(context, getTask('harvestStart'));

    expect(replanWithSafeDate('05-11')).toEqual({});
  });

  it('leaves a rescheduled task and the tasks that follow from it', async () => {
    const { context, getTask, replanWithSafeDate } = await createReplanSetup();
    await rescheduleTask(context, getTask('transplant'), '2027-05-08');

    expect(replanWithSafeDate('05-11')).toEqual({});
  });
});
