import fc from 'fast-check';
import { buildTask } from '../../../test/recordBuilders';
import { applyDiffs, diffRecords } from './recordDiff';
import { EMPTY_RECORDS } from './records';
import { findUpdatedIndexes } from './rowUpdates';

const task = fc.record({ id: fc.constantFrom('1', '2', '3', '4'), notes: fc.string() }).map(buildTask);
const table = fc.uniqueArray(task, { selector: ({ id }) => id });

it('gives the same table as a map of ids after any series of saves and deletes', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(table, table)), (changes) => {
      const expectedTasks = new Map();
      let records = EMPTY_RECORDS;
      for (const [saved, deleted] of changes) {
        deleted
          .filter(({ id }) => saved.every((row) => row.id !== id))
          .forEach(({ id }) => expectedTasks.delete(id));
        saved.forEach((row) => expectedTasks.set(row.id, row));

        records = applyDiffs(
          records,
          diffRecords(records, { saved: { tasks: saved }, deleted: { tasks: deleted } }),
        );

        expect(records.tasks).toEqual([...expectedTasks.values()]);
      }
    }),
  );
});

it('does not report the row of a diff that was never applied, as after a failed write', () => {
  const records = { ...EMPTY_RECORDS, tasks: [buildTask(), buildTask()] };
  const skipTask = (index: number) =>
    diffRecords(records, { saved: { tasks: [{ ...records.tasks[index], isSkipped: true }] } });
  skipTask(0);

  const { tasks } = applyDiffs(records, skipTask(1));

  expect(findUpdatedIndexes(records.tasks, tasks)).toEqual([1]);
});
