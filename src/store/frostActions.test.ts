import { createTestContext } from '../../test/createTestContext';
import { buildBed, buildFrostLog, buildPlanting, buildTask } from '../../test/recordBuilders';
import type { FrostLog } from '../domain/records/garden';
import type { Task } from '../domain/records/planting';
import type { AppContext } from './appContext';
import { confirmFrostLog, deleteFrostLog, saveFrostLog, saveOwnFrostDates } from './frostActions';
import { loadStoredState } from './loadActions';

const LATE_FROST = { date: '2026-05-02', kind: 'spring', isConfirmed: false } as const;

/** The tomato's transplant task is on the safe date, 4 May. */
function createTomatoContext(task: Partial<Task> = {}, frostLogs: FrostLog[] = []) {
  const records = {
    beds: [buildBed()],
    plantings: [buildPlanting({ startMethod: 'boughtPlants' })],
    tasks: [buildTask(task)],
    frostLogs,
  };
  return createTestContext({ records });
}

async function readStoredRecords(context: AppContext) {
  await loadStoredState(context);
  return context.store.getState().records;
}

async function readTransplantDate(context: AppContext) {
  return (await readStoredRecords(context)).tasks[0]?.plannedDate;
}

describe('saveFrostLog', () => {
  it('moves undone tasks with the frost dates and counts them', async () => {
    const context = await createTomatoContext();

    const { movedTaskCount } = await saveFrostLog(context, LATE_FROST);

    expect(movedTaskCount).toBe(1);
    expect(await readTransplantDate(context)).toBe('2027-05-08');
  });

  it('leaves a rescheduled task where it is', async () => {
    const context = await createTomatoContext({ isRescheduled: true });

    expect((await saveFrostLog(context, LATE_FROST)).movedTaskCount).toBe(0);
  });

  it('refuses a future date', async () => {
    const context = await createTomatoContext();

    await expect(saveFrostLog(context, { ...LATE_FROST, date: '2027-03-02' })).rejects.toThrow(RangeError);
    expect((await readStoredRecords(context)).frostLogs).toEqual([]);
  });

  it('keeps one log when the same frost is saved twice', async () => {
    const context = await createTomatoContext();

    await Promise.all([saveFrostLog(context, LATE_FROST), saveFrostLog(context, LATE_FROST)]);

    expect((await readStoredRecords(context)).frostLogs).toHaveLength(1);
  });

  it('replaces the edited log', async () => {
    const log = buildFrostLog();
    const context = await createTomatoContext({}, [log]);

    await saveFrostLog(context, LATE_FROST, log.id);

    expect((await readStoredRecords(context)).frostLogs).toMatchObject([{ id: log.id, date: '2026-05-02' }]);
  });
});

it('moves tasks for a February frost only once it is confirmed', async () => {
  const context = await createTomatoContext();
  await saveFrostLog(context, { ...LATE_FROST, date: '2027-02-19' });
  expect(await readTransplantDate(context)).toBe('2027-05-04');

  await confirmFrostLog(context, context.store.getState().records.frostLogs[0]!);

  expect(await readTransplantDate(context)).toBe('2027-04-14');
});

it('moves tasks back when a log is deleted, and forward again on undo', async () => {
  const log = buildFrostLog(LATE_FROST);
  const context = await createTomatoContext({ plannedDate: '2027-05-08' }, [log]);

  const commit = await deleteFrostLog(context, log);
  expect(await readTransplantDate(context)).toBe('2027-05-04');
  await commit.undoChanges();

  expect(await readStoredRecords(context)).toMatchObject({
    frostLogs: [log],
    tasks: [{ plannedDate: '2027-05-08' }],
  });
});

it("moves a tender crop to 14 days after the gardener's own date", async () => {
  const context = await createTomatoContext();

  await saveOwnFrostDates(context, { ownSpringMedian: '05-10', ownAutumnMedian: null });

  expect(await readTransplantDate(context)).toBe('2027-05-24');
});
