import fc from 'fast-check';
import { buildTask } from '../../../test/recordBuilders';
import { buildTaskIndex, listTasksBetween, updateTaskIndex, type TaskIndex } from './taskIndex';

it("keeps the identity of another planting's tasks when one task is updated", () => {
  const [first, second] = [buildTask({ plantingId: 'a' }), buildTask({ plantingId: 'b' })];
  const previous = buildTaskIndex([first, second]);

  const next = updateTaskIndex(previous, [first, { ...second, isSkipped: true }]);

  expect(next.tasksByPlantingId.get('a')).toBe(previous.tasksByPlantingId.get('a'));
});

it('lists the same tasks as a rebuilt index after any change', () => {
  const fields = fc.record({
    id: fc.constantFrom('1', '2', '3'),
    plantingId: fc.constantFrom('a', 'b'),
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
    fc.property(table, table, (previousTasks, tasks) => {
      expect(readIndex(updateTaskIndex(buildTaskIndex(previousTasks), tasks))).toEqual(
        readIndex(buildTaskIndex(tasks)),
      );
    }),
    { numRuns: 1000 },
  );
});
