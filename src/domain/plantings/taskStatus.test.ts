import { buildPlanting, buildTask } from '../../../test/recordBuilders';
import { getTaskStatus } from './taskStatus';

const transplantTask = buildTask({ kind: 'transplant', plannedDate: '2027-05-04' });
const harvestTask = buildTask({ kind: 'harvestStart', plannedDate: '2027-08-01' });

function listStatuses(today: string, planting = buildPlanting({ harvestWindowDays: 30 })) {
  const tasks = [transplantTask, harvestTask];
  return tasks.map((task) => getTaskStatus(task, planting, tasks, today));
}

describe('an undone task', () => {
  it('is overdue until 30 days after the end of the planned harvest', () => {
    expect(listStatuses('2027-09-30')).toEqual(['overdue', 'overdue']);
  });

  it('is obsolete from the next day', () => {
    expect(listStatuses('2027-10-01')).toEqual(['obsolete', 'obsolete']);
  });

  it('stays overdue while a crop without a harvest window stands in its bed', () => {
    expect(listStatuses('2027-12-01', buildPlanting({ harvestWindowDays: 0 }))).toEqual([
      'overdue',
      'overdue',
    ]);
  });
});
