/** @jest-environment ./test/timeZones/timeZoneEnvironment.js */
import fc from 'fast-check';
import { buildTask } from '../../../test/recordBuilders';
import { describeInTimeZone, describeInTimeZones } from '../../../test/timeZones/describeInTimeZones';
import { addDays, toIsoDate } from '../dates/isoDate';
import { TASK_KINDS, type Task } from '../records/planting';
import { buildReminderPlan, findLastFiredDate, type ReminderPlanInput } from './reminderPlan';

function buildDailyPlan(tasks: Task[], overrides: Partial<ReminderPlanInput> = {}) {
  const plan = buildReminderPlan({ tasks, reminderHour: 8, now: new Date('2027-03-01T07:00'), ...overrides });
  return plan.map(({ fireAt, taskIds }) => ({ date: toIsoDate(fireAt), hour: fireAt.getHours(), taskIds }));
}

describeInTimeZones(() => {
  it('lists the tasks of one day in one reminder', () => {
    const tasks = ['a', 'b', 'c'].map((id) => buildTask({ id, plannedDate: '2027-03-01' }));

    expect(buildDailyPlan(tasks)[0]).toEqual({ date: '2027-03-01', hour: 8, taskIds: ['a', 'b', 'c'] });
  });

  it('starts tomorrow once the hour has been reached', () => {
    const plan = buildDailyPlan([buildTask({ plannedDate: '2027-03-01' })], { reminderHour: 7 });

    expect(plan[0]?.date).toBe('2027-03-02');
  });

  it('plans 48 consecutive days for one overdue task and 40 more through the year', () => {
    const tasks = Array.from({ length: 41 }, (_, index) =>
      buildTask({ plannedDate: addDays('2027-02-25', index * 7) }),
    );

    expect(buildDailyPlan(tasks).map(({ date }) => date)).toEqual(
      Array.from({ length: 48 }, (_, index) => addDays('2027-03-01', index)),
    );
  });

  it('matches a day-by-day evaluation of the rule', () => {
    const taskArbitrary = fc.record({
      kind: fc.constantFrom(...TASK_KINDS),
      plantingId: fc.constantFrom('a', 'b', 'c'),
      plannedDate: fc.integer({ min: -10, max: 60 }).map((dayCount) => addDays('2027-03-01', dayCount)),
      actualDate: fc.constantFrom(null, null, '2027-02-20'),
      isSkipped: fc.boolean(),
    });
    const dates = Array.from({ length: 110 }, (_, index) => addDays('2027-03-01', index));

    fc.assert(
      fc.property(fc.array(taskArbitrary), (overrides) => {
        const tasks = overrides.map((override) => buildTask(override));
        const isSuperseded = ({ kind, plantingId }: Task) => {
          const siblings = tasks.filter((task) => task.plantingId === plantingId);
          const outdoorTasks = siblings.filter((task) => ['transplant', 'directSow'].includes(task.kind));
          const isHarvested = siblings.some((task) => task.kind === 'harvestStart' && task.actualDate);
          const isOutside = outdoorTasks.some((task) => task.actualDate);
          const isUnsown = outdoorTasks.some((task) => !task.actualDate && task.isSkipped);
          return {
            startIndoors: isOutside || isHarvested,
            transplant: isHarvested,
            directSow: isHarvested,
            lastSow: isOutside || isHarvested || isUnsown,
            harvestStart: isUnsown,
          }[kind];
        };
        const isDueOn = (task: Task, date: string) =>
          task.actualDate === null &&
          !task.isSkipped &&
          !isSuperseded(task) &&
          (task.kind === 'lastSow' ? task.plannedDate === date : task.plannedDate <= date);
        const expected = dates
          .map((date) => [date, tasks.flatMap((task) => (isDueOn(task, date) ? [task.id] : [])).sort()])
          .filter(([, taskIds]) => taskIds?.length)
          .slice(0, 48);

        expect(buildDailyPlan(tasks).map(({ date, taskIds }) => [date, taskIds.sort()])).toEqual(expected);
      }),
      { numRuns: 30 },
    );
  });
});

describeInTimeZone('Europe/London', () => {
  it('keeps the wall-clock hour when the clocks go forward', () => {
    const tasks = [buildTask({ plannedDate: '2027-03-27' })];

    const plan = buildReminderPlan({ tasks, reminderHour: 8, now: new Date('2027-03-26T12:00Z') });

    expect(plan.slice(0, 2).map(({ fireAt }) => fireAt.toISOString())).toEqual([
      '2027-03-27T08:00:00.000Z',
      '2027-03-28T07:00:00.000Z',
    ]);
  });

  it.each([
    ['skipped', '2027-03-28', 2],
    ['repeated', '2027-10-31', 1],
  ])('fires once on the day when the hour is %s', (_, plannedDate, expectedHour) => {
    const plan = buildDailyPlan([buildTask({ plannedDate })], { reminderHour: 1 });

    expect(plan.filter(({ date }) => date === plannedDate).map(({ hour }) => hour)).toEqual([expectedHour]);
  });
});

describeInTimeZone('America/Santiago', () => {
  it('stays on the same date when midnight is skipped', () => {
    const plan = buildDailyPlan([buildTask({ plannedDate: '2027-09-05' })], { reminderHour: 0 });

    expect(plan[0]).toMatchObject({ date: '2027-09-05', hour: 1 });
  });
});

describe('buildReminderPlan', () => {
  it("puts the day's own tasks before the overdue ones", () => {
    const tasks = [
      buildTask({ id: 'overdue', plannedDate: '2027-02-20' }),
      buildTask({ id: 'due', plannedDate: '2027-03-01' }),
    ];

    expect(buildDailyPlan(tasks)[0]?.taskIds).toEqual(['due', 'overdue']);
  });

  it('skips a day that has had its reminder', () => {
    const plan = buildDailyPlan([buildTask({ plannedDate: '2027-03-01' })], {
      lastReminderDate: '2027-03-01',
    });

    expect(plan[0]?.date).toBe('2027-03-02');
  });

  it.each([-1, 24, 7.5, NaN])('rejects reminderHour %p', (reminderHour) => {
    expect(() => buildDailyPlan([], { reminderHour })).toThrow(`received ${reminderHour}`);
  });
});

describe('findLastFiredDate', () => {
  it.each([
    ['2027-03-01T07:59', null],
    ['2027-03-01T08:00', '2027-03-01'],
    ['2027-03-04T07:00', '2027-03-03'],
    ['2027-03-04T09:00', '2027-03-04'],
  ])('at %s returns %s for a plan that starts on 1 March at 08:00', (now, expected) => {
    expect(findLastFiredDate(new Date('2027-03-01T08:00'), new Date(now))).toBe(expected);
  });
});
