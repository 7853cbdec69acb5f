import { createFakeReminderScheduler } from '../../dev/fakes/fakeReminderScheduler';
import { buildDraft, createPlantingContext } from '../../test/createPlantingContext';
import { buildJournalEntry, buildObstacle } from '../../test/recordBuilders';
import { buildBedDeletion } from '../domain/plantings/deletions';
import type { Services } from '../services/services';
import { readRecords } from '../storage/recordRepository';
import { createAppContext } from './appContext';
import { commitChanges } from './commitChanges';
import { deleteHarvest, saveHarvest } from './harvestActions';
import { loadStoredState } from './loadActions';
import {
  createPlantings,
  deletePlanting,
  finishPlanting,
  reopenPlanting,
  updatePlanting,
} from './plantingActions';
import { selectBedPlantings } from './plantingSelectors';
import { refillReminders } from './reminderSync';
import { selectOpenTasks } from './taskSelectors';

const HARVEST = { date: '2027-03-01', quantity: 1.5, unit: 'kg' } as const;

describe('createPlantings', () => {
  it('saves several plantings that one undo removes', async () => {
    const { context, getRecords } = await createPlantingContext();
    const expectedRecords = getRecords();
    const drafts = ['2027-05-01', '2027-05-15'].map((earliestOutdoorDate) =>
      buildDraft(context, 'carrot', { earliestOutdoorDate }),
    );

    const commit = await createPlantings(context, drafts);
    expect(getRecords().plantings).toHaveLength(3);
    await commit.undoChanges();

    expect(await readRecords(context.services.database)).toEqual(expectedRecords);
  });

  it.each([{ season: 2026 }, { bedId: 'deleted' }, { dtm: 0 }])(
    'saves nothing when one draft has %p',
    async (overrides) => {
      const { context, getRecords } = await createPlantingContext();
      const expectedRecords = getRecords();

      await expect(
        createPlantings(context, [buildDraft(context, 'pea'), buildDraft(context, 'carrot', overrides)]),
      ).rejects.toBeDefined();

      expect(getRecords()).toBe(expectedRecords);
      expect(await readRecords(context.services.database)).toEqual(expectedRecords);
    },
  );
});

describe('the deadline of successive sowings', () => {
  async function createSowings() {
    const { context, getRecords } = await createPlantingContext();
    const drafts = ['2027-05-01', '2027-05-15', '2027-05-29'].map((earliestOutdoorDate) =>
      buildDraft(context, 'radish', { earliestOutdoorDate, season: 2027 }),
    );
    const { changes } = await createPlantings(context, drafts);
    const sowingIds = changes.saved!.plantings!.map(({ id }) => id);
    // The first deadline is the tomato's.
    const listDeadlinePlantingIds = () =>
      getRecords()
        .tasks.flatMap((task) => (task.kind === 'lastSow' ? task.plantingId : []))
        .slice(1);
    return { context, drafts, sowingIds, listDeadlinePlantingIds };
  }

  it('belongs to the last sowing only', async () => {
    const { sowingIds, listDeadlinePlantingIds } = await createSowings();

    expect(listDeadlinePlantingIds()).toEqual([sowingIds[2]]);
  });

  it.each([0, 2])('stays there when sowing %d is edited', async (index) => {
    const { context, drafts, sowingIds, listDeadlinePlantingIds } = await createSowings();

    await updatePlanting(context, sowingIds[index], { ...drafts[index], notes: 'Netted' });

    expect(listDeadlinePlantingIds()).toEqual([sowingIds[2]]);
  });

  it('is not shared with another variety', async () => {
    const { context, drafts, listDeadlinePlantingIds } = await createSowings();

    await createPlantings(context, [{ ...drafts[0], variety: 'Sparkler' }]);

    expect(listDeadlinePlantingIds()).toHaveLength(2);
  });
});

describe('updatePlanting', () => {
  it('deletes the indoor start when plants are bought', async () => {
    const { context, plantingId } = await createPlantingContext();

    await updatePlanting(
      context,
      plantingId,
      buildDraft(context, 'tomato', { season: 2027, startMethod: 'boughtPlants' }),
    );

    const { tasks } = await readRecords(context.services.database);
    expect(tasks.map((task) => task.kind)).toEqual(['transplant', 'lastSow', 'harvestStart']);
  });
});

describe('current and past plantings', () => {
  it('closes the tasks of a finished planting until it is reopened', async () => {
    const { context, plantingId } = await createPlantingContext();

    await finishPlanting(context, plantingId);
    expect(selectOpenTasks(context.store.getState())).toEqual([]);
    expect(selectBedPlantings(context.store.getState(), 'bed').past).toHaveLength(1);

    await reopenPlanting(context, plantingId);
    expect(selectOpenTasks(context.store.getState())).toHaveLength(4);
  });

  it.each([
    ['2027-12-31', ['tomato', 'garlic', 'asparagus']],
    ['2028-03-01', ['garlic', 'asparagus']],
    ['2028-10-01', ['asparagus']],
  ])('on %s, the bed holds %j', async (today, expectedCropIds) => {
    const { context, setToday } = await createPlantingContext();
    const asparagus = buildDraft(context, 'asparagus', {
      pastStart: { stage: 'outdoor', date: '2015-04-12' },
    });
    await createPlantings(context, [buildDraft(context, 'garlic'), asparagus]);

    setToday(today);

    expect(selectBedPlantings(context.store.getState(), 'bed').current.map(({ cropId }) => cropId)).toEqual(
      expectedCropIds,
    );
  });
});

describe('saveHarvest', () => {
  it('marks the harvest task done on the date of the earliest harvest', async () => {
    const { context, plantingId, getTask, setToday } = await createPlantingContext();
    setToday('2027-08-10');

    for (const date of ['2027-08-01', '2027-07-28', '2027-08-09']) {
      await saveHarvest(context, { ...HARVEST, plantingId, date });
    }

    expect(getTask('harvestStart')).toMatchObject({ plannedDate: '2027-07-23', actualDate: '2027-07-28' });
  });

  it("moves the harvest task when the first harvest's date is corrected, and reopens it when that is deleted", async () => {
    const { context, plantingId, getTask, getRecords, setToday } = await createPlantingContext();
    setToday('2027-08-10');
    await saveHarvest(context, { ...HARVEST, plantingId, date: '2027-07-01' });

    await saveHarvest(context, { ...getRecords().harvests[0], date: '2027-08-01' });
    expect(getTask('harvestStart').actualDate).toBe('2027-08-01');

    await deleteHarvest(context, getRecords().harvests[0]);
    expect(getTask('harvestStart').actualDate).toBeNull();
  });

  it('rejects a date in the future', async () => {
    const { context, plantingId } = await createPlantingContext();

    await expect(saveHarvest(context, { ...HARVEST, plantingId, date: '2027-03-02' })).rejects.toThrow(
      'received 2027-03-02',
    );
  });
});

describe('deletions', () => {
  it('deletes a planting with its tasks and harvests', async () => {
    const { context, plantingId } = await createPlantingContext();
    await saveHarvest(context, { ...HARVEST, plantingId });

    await deletePlanting(context, plantingId);

    expect(await readRecords(context.services.database)).toMatchObject({
      plantings: [],
      tasks: [],
      harvests: [],
    });
  });

  it('leaves no task, harvest or reminder of a bed deleted after a restart (acceptance check 12)', async () => {
    const records = { obstacles: [buildObstacle()], journalEntries: [buildJournalEntry({ bedId: 'bed' })] };
    const { context, plantingId } = await createPlantingContext({ records });
    await createPlantings(context, [buildDraft(context, 'pea')]);
    await saveHarvest(context, { ...HARVEST, plantingId });
    const reminderScheduler = createFakeReminderScheduler(context.services.clock);
    const restarted = createAppContext({ ...context.services, reminderScheduler } as Services);
    await loadStoredState(restarted);
    await refillReminders(restarted);
    expect(reminderScheduler.getPendingNotifications()).not.toEqual([]);

    await commitChanges(restarted, (state) => buildBedDeletion(state.records, 'bed'));
    await refillReminders(restarted);

    expect(selectOpenTasks(restarted.store.getState())).toEqual([]);
    expect(reminderScheduler.getPendingNotifications()).toEqual([]);
    expect(await readRecords(context.services.database)).toMatchObject({
      beds: [],
      obstacles: [],
      plantings: [],
      tasks: [],
      harvests: [],
      journalEntries: [{ bedId: null }],
    });
  });
});
