import { createTestContext } from '../../test/createTestContext';
import { buildBed, buildPlanting, buildTask } from '../../test/recordBuilders';
import { readRecords } from '../storage/recordRepository';
import { commitChanges } from './commitChanges';

const plantedBed = { beds: [buildBed()], plantings: [buildPlanting()], tasks: [buildTask()] };

describe('commitChanges', () => {
  it('stores the same records in the database and the store', async () => {
    const context = await createTestContext();

    await commitChanges(context, () => ({ saved: plantedBed }));

    expect(await readRecords(context.services.database)).toEqual(context.store.getState().records);
  });

  it('keeps the order of a table when a record is updated', async () => {
    const context = await createTestContext({ records: { beds: [buildBed(), buildBed({ id: 'second' })] } });

    await commitChanges(context, () => ({ saved: { beds: [buildBed({ name: 'Renamed' })] } }));

    const { beds } = await readRecords(context.services.database);
    expect(beds.map((bed) => bed.name)).toEqual(['Renamed', 'Kitchen bed']);
  });

  it('stores SQL in a name as text', async () => {
    const name = "Robert'); DROP TABLE beds; --";
    const context = await createTestContext({ records: { beds: [buildBed({ name })] } });

    expect((await readRecords(context.services.database)).beds[0].name).toBe(name);
  });

  it('rejects a delete that would leave a dependent record', async () => {
    const context = await createTestContext({ records: plantedBed });

    const commit = commitChanges(context, () => ({ deleted: { beds: plantedBed.beds } }));

    await expect(commit).rejects.toThrow('FOREIGN KEY');
  });

  it('rejects a record with a value outside its range', async () => {
    const context = await createTestContext();

    const commit = commitChanges(context, () => ({ saved: { beds: [buildBed({ widthM: 51 })] } }));

    await expect(commit).rejects.toThrow('widthM');
  });

  it.each([0, 1, 2])('changes nothing when statement %i of a save fails', async (statementIndex) => {
    const context = await createTestContext();
    const earlierRecords = context.store.getState().records;
    context.services.database.failingStatementIndex = statementIndex;

    await expect(commitChanges(context, () => ({ saved: plantedBed }))).rejects.toThrow('Injected');

    expect(context.store.getState().records).toBe(earlierRecords);
    expect(await readRecords(context.services.database)).toEqual(earlierRecords);
  });

  it.each([0, 1, 2])('changes nothing when statement %i of a delete fails', async (statementIndex) => {
    const context = await createTestContext({ records: plantedBed });
    const earlierRecords = context.store.getState().records;
    context.services.database.failingStatementIndex = statementIndex;

    await expect(commitChanges(context, () => ({ deleted: plantedBed }))).rejects.toThrow('Injected');

    expect(context.store.getState().records).toBe(earlierRecords);
    expect(await readRecords(context.services.database)).toEqual(earlierRecords);
  });

  it('builds each of two concurrent commits from the result of the previous one', async () => {
    const context = await createTestContext({ records: { beds: [buildBed({ widthM: 1 })] } });
    const widenBed = () =>
      commitChanges(context, ({ records }) => ({
        saved: { beds: [buildBed({ widthM: records.beds[0].widthM + 1 })] },
      }));

    await Promise.all([widenBed(), widenBed()]);

    expect(context.store.getState().records.beds[0].widthM).toBe(3);
  });

  it('rejects an undo that would erase a later edit', async () => {
    const context = await createTestContext({ records: { beds: [buildBed()] } });
    const renameBed = (name) => commitChanges(context, () => ({ saved: { beds: [buildBed({ name })] } }));
    const commit = await renameBed('First');
    await renameBed('Second');

    await expect(commit.undoChanges()).rejects.toThrow('changed after');

    expect(context.store.getState().records.beds[0].name).toBe('Second');
  });

  it('restores the earlier records on undo', async () => {
    const context = await createTestContext({ records: plantedBed });
    const earlierRecords = context.store.getState().records;
    const commit = await commitChanges(context, () => ({
      saved: { beds: [buildBed({ name: 'Renamed' }), buildBed({ id: 'second' })] },
      deleted: { tasks: plantedBed.tasks },
    }));

    await commit.undoChanges();

    expect(await readRecords(context.services.database)).toEqual(earlierRecords);
  });
});
