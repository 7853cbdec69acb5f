import { buildTask } from '../../../test/recordBuilders';
import { groupTasksFromDate } from './taskGroups';

const today = '2027-04-15';
const [overdue, due, later, alsoLater] = ['2027-04-12', today, '2027-04-20', '2027-04-20'].map(
  (plannedDate) => buildTask({ plannedDate }),
);
const openTasks = [overdue, due, later, alsoLater];

describe('groupTasksFromDate', () => {
  it('lists overdue, today and each later day', () => {
    expect(groupTasksFromDate({ openTasks, dayTasks: [due], date: today, today })).toEqual([
      { date: null, tasks: [overdue] },
      { date: today, tasks: [due] },
      { date: '2027-04-20', tasks: [later, alsoLater] },
    ]);
  });

  it('starts at a chosen day even when it has no task', () => {
    expect(groupTasksFromDate({ openTasks, dayTasks: [], date: '2027-04-18', today })).toEqual([
      { date: '2027-04-18', tasks: [] },
      { date: '2027-04-20', tasks: [later, alsoLater] },
    ]);
  });
});
