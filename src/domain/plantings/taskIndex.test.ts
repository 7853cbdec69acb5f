import fc from 'fast-check';
import { buildTask } from '../../../test/recordBuilders';
import { applyDiffs, diffRecords } from '../records/recordDiff';
import { TASK_KINDS, type Task } from '../records/planting';
import { EMPTY_RECORDS } from '../records/records';
import { buildTaskIndex, listTasksBetween, updateTaskIndex, type TaskIndex } from './taskIndex';
import { compareTasks } from './taskStatus';

function changeTasks(tasks: readonly Task[], saved: Task[], deleted: Task[] = []): readonly Task[] {
  const records = { ...EMPTY_RECORDS, tasks };
  return applyDiffs(records, diffRecords(records, { saved: { tasks: saved }, deleted: { tasks: deleted } }))
    .tasks;
}

it("keeps the identity of another planting's tasks when one task is updated", () => {
  const [first, second] = [buildTask({ plantingId: 'a' }), buildTask({ plantingId: 'b' })];
  const previous = buildTaskIndex([first, second]);

  const next = updateTaskIndex(previous, changeTasks(previous.tasks, [{ ...second, isSkipped: true }]));

  expect(next.tasksByPlantingId.get('a')).toBe(previous.tasksByPlantingId.get('a'));
});

it("keeps the identity of another planting's tasks when a task is inserted and one is deleted", () => {
  const [first, second] = [buildTask({ plantingId: 'a' }), buildTask({ plantingId: 'b' })];
  const previous = buildTaskIndex([first, second]);

  const next = updateTaskIndex(
    previous,
    changeTasks(previous.tasks, [buildTask({ plantingId: 'c' })], [second]),
  );

  expect(next.tasksByPlantingId.get('a')).toBe(previous.tasksByPlantingId.get('a'));
});

it('lists the same tasks as a rebuilt index after any series of changes', () => {
  const fields = fc.record({
    id: fc.constantFrom('1', '2', '3'),
    plantingId: fc.constantFrom('a', 'b'),
    kind: fc.constantFrom(...TASK_KINDS),
    plannedDate: fc.constantFrom('2027-03-31', '2027-04-01', '2027-05-01'),
    actualDate: fc.constantFrom(null, '2027-04-30'),
  });
  const table = fc.uniqueArray(fields.map(buildTask), { selector: (task) => task.id });
  const readIndex = (index: TaskIndex) =>
    [
      index.outstandingTasks,
      index.tasksByPlantingId.get('a') ?? [],
      listTasksBetween(index, '2027-04-01', '2027-04-30'),
    ].map((tasks) => new Set(tasks));

  fc.assert(
    fc.property(
      table,
      fc.array(fc.tuple(table, fc.option(table, { nil: undefined, freq: 2 }))),
      (tasks, changes) => {
        let index = buildTaskIndex(tasks);
        for (const [saved, deleted] of changes) {
          index = updateTaskIndex(index, changeTasks(index.tasks, saved, deleted));

          expect(readIndex(index)).toEqual(readIndex(buildTaskIndex(index.tasks)));
          expect(index.outstandingTasks).toEqual([...index.outstandingTasks].sort(compareTasks));
        }
      },
    ),
    { numRuns: 300 },
  );
});
