import { listRowChanges } from './rowChanges';

const [first, second, third] = [{ id: 'a' }, { id: 'b' }, { id: 'c' }];

it('reports only the appended row after an insert', () => {
  expect(listRowChanges([first, second], [first, second, third])).toEqual([{ newRow: third }]);
});

it('reports only the removed row after a delete', () => {
  expect(listRowChanges([first, second, third], [first, third])).toEqual([{ oldRow: second }]);
});

it('pairs two versions of a row by their id', () => {
  const renamed = { id: 'b', name: 'Renamed' };

  expect(listRowChanges([first, second], [first, renamed])).toEqual([{ oldRow: second, newRow: renamed }]);
});

it('reports a moved row as a delete and an insert', () => {
  expect(listRowChanges([first, second], [second, first])).toEqual([{ oldRow: first }, { newRow: first }]);
});
