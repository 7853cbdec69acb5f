import fc from 'fast-check';
import { buildTask } from '../../../test/recordBuilders';
import { buildTaskIndex, updateTaskIndex } from './taskIndex';

it("keeps the identity of another planting's tasks when one task is updated", () => {
  const [first, second] = [buildTask({ plantingId: 'a' }), buildTask({ plantingId: 'b' })];
  const previous = buildTaskIndex([first, second]);

  const next = updateTaskIndex(previous, [first, { ...second, isSkipped: true }]);

  expect(next.tasksByPlantingId.get('a')).toBe(previous.tasksByPlantingId.get('a'));
});

it('equals a rebuilt index after any change', () => {
  const fields = fc.record({
    id: fc.constantFrom('1', '2', '3'),
    plantingId: fc.constantFrom('a', 'b'),
    isSkipped: fc.boolean(),
  });
  const table = fc.uniqueArray(fields.map(buildTask), { selector: (task) => task.id });

  fc.assert(
    fc.property(table, table, (previousTasks, tasks) => {
      expect(updateTaskIndex(buildTaskIndex(previousTasks), tasks)).toEqual(buildTaskIndex(tasks));
    }),
    { numRuns: 1000 },
  );
});
