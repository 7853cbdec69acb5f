import { createFakeClock } from '../../dev/fakes/fakeClock';
import { createFakeReminderScheduler } from '../../dev/fakes/fakeReminderScheduler';
import { createTestContext } from '../../test/createTestContext';
import { buildBed, buildPlanting, buildTask } from '../../test/recordBuilders';
import type { Task } from '../domain/records/planting';
import { commitChanges } from './commitChanges';
import { requestReminderPermission, selectCanRequestReminderPermission } from './reminderActions';
import { REFILL_DELAY_MS, refillReminders, startReminderSync } from './reminderSync';
import { updateSettings } from './settingsActions';

const TODAY = '2027-05-04';

async function createReminderContext(tasks: Task[] = [buildTask()]) {
  const clock = createFakeClock(new Date(`${TODAY}T07:00`));
  const scheduler = createFakeReminderScheduler(clock);
  const plantings = [
    buildPlanting({ variety: 'Sungold' }),
    buildPlanting({ id: 'peas', cropId: 'pea' }),
    buildPlanting({ id: 'finished', finishedDate: '2027-05-01' }),
  ];
  const context = await createTestContext({
    records: { beds: [buildBed()], plantings, tasks },
    services: { clock, reminderScheduler: scheduler },
  });
  return { context, clock, scheduler };
}

describe('refillReminders', () => {
  it('delivers one notification that lists three due tasks (acceptance check 9)', async () => {
    const { context, clock, scheduler } = await createReminderContext([
      buildTask(),
      buildTask({ plantingId: 'peas', kind: 'directSow' }),
      buildTask({ plantingId: 'peas', kind: 'lastSow' }),
    ]);

    await refillReminders(context);
    clock.now = new Date(`${TODAY}T23:59`);

    expect(scheduler.getDeliveredNotifications()).toMatchObject([
      {
        fireAt: new Date(`${TODAY}T08:00`),
        title: '3 garden tasks today',
        lines: [
          'Transplant: Tomato ‘Sungold’ (Kitchen bed)',
          'Sow outside: Pea (Kitchen bed)',
          'Last safe sow: Pea (Kitchen bed)',
        ],
      },
    ]);
  });

  it("gives each day's notification its own text", async () => {
    const { context, scheduler } = await createReminderContext();

    await refillReminders(context);

    expect(scheduler.getPendingNotifications()[1]?.lines).toEqual([
      'Overdue: Transplant: Tomato ‘Sungold’ (Kitchen bed)',
    ]);
  });

  it('uses the new name of a renamed bed', async () => {
    const { context, scheduler } = await createReminderContext();
    await refillReminders(context);
    await commitChanges(context, () => ({ saved: { beds: [buildBed({ name: 'Sunny bed' })] } }));

    await refillReminders(context);

    expect(scheduler.getPendingNotifications()[0]?.lines).toEqual([
      'Transplant: Tomato ‘Sungold’ (Sunny bed)',
    ]);
  });

  it('lists 20 tasks and counts the rest', async () => {
    const { context, scheduler } = await createReminderContext(Array.from({ length: 25 }, () => buildTask()));

    await refillReminders(context);

    expect(scheduler.getPendingNotifications()[0]?.lines.slice(20)).toEqual(['and 5 more in Calendar']);
  });

  it.each([
    ['the day of the first reminder', TODAY],
    ['a later day, without an earlier refill', '2027-05-07'],
  ])('sends no second notification when the hour is changed on %s', async (_, date) => {
    const { context, clock, scheduler } = await createReminderContext();
    await refillReminders(context);

    clock.now = new Date(`${date}T09:00`);
    for (const reminderHour of [18, 20]) {
      await updateSettings(context, { reminderHour });
      await refillReminders(context);
    }
    clock.now = new Date(`${date}T23:59`);

    expect(scheduler.getDeliveredNotifications().filter((sent) => sent.date === date)).toHaveLength(1);
  });

  it("moves today's notification when the hour is changed before it fires", async () => {
    const { context, scheduler } = await createReminderContext();
    await refillReminders(context);

    await updateSettings(context, { reminderHour: 18 });
    await refillReminders(context);

    expect(scheduler.getPendingNotifications()[0]?.fireAt).toEqual(new Date(`${TODAY}T18:00`));
  });

  it('leaves out the tasks of a finished planting', async () => {
    const { context, scheduler } = await createReminderContext([buildTask({ plantingId: 'finished' })]);

    await refillReminders(context);

    expect(scheduler.getPendingNotifications()).toEqual([]);
  });

  it('keeps pending notifications when the records failed to load', async () => {
    const { context, scheduler } = await createReminderContext();
    context.store.setState({ loadStatus: 'failed' });

    await refillReminders(context);

    expect(scheduler.calls).toEqual([]);
  });

  it('resolves when the scheduler throws, and recovers on the next call', async () => {
    const { context, scheduler } = await createReminderContext();
    scheduler.mode = 'unreachable';
    await refillReminders(context);

    scheduler.mode = 'working';
    await refillReminders(context);

    expect(scheduler.getPendingNotifications()).toHaveLength(48);
  });

  it('runs overlapping calls one at a time', async () => {
    const { context, scheduler } = await createReminderContext();

    await Promise.all([refillReminders(context), refillReminders(context)]);

    expect(scheduler.calls).toEqual([
      'getPermission',
      'scheduleReminders',
      'getPermission',
      'scheduleReminders',
    ]);
  });
});

describe('reminder permission', () => {
  it('can be requested while it is denied and has never been requested', async () => {
    const { context, scheduler } = await createReminderContext();
    scheduler.permission = 'denied';

    await refillReminders(context);

    expect(selectCanRequestReminderPermission(context.store.getState())).toBe(true);
  });

  it.each([
    ['granted', 48],
    ['denied', 0],
  ] as const)('asks once and, when %s, schedules %i notifications', async (answer, expectedCount) => {
    const { context, scheduler } = await createReminderContext();
    Object.assign(scheduler, { permission: 'denied', permissionAnswer: answer });

    await requestReminderPermission(context);

    expect(context.store.getState().reminderPermission).toBe(answer);
    expect(selectCanRequestReminderPermission(context.store.getState())).toBe(false);
    expect(scheduler.getPendingNotifications()).toHaveLength(expectedCount);
  });
});

describe('startReminderSync', () => {
  async function startSync() {
    const setup = await createReminderContext();
    jest.useFakeTimers();
    const stopSync = startReminderSync(setup.context);
    await jest.advanceTimersByTimeAsync(REFILL_DELAY_MS);
    setup.scheduler.calls.length = 0;
    return { ...setup, stopSync };
  }

  afterEach(() => jest.useRealTimers());

  it('refills once after a burst of edits, and not during them', async () => {
    const { context, scheduler } = await startSync();

    for (const name of ['Patio', 'Allotment']) {
      await commitChanges(context, () => ({ saved: { beds: [buildBed({ name })] } }));
    }
    expect(scheduler.calls).toEqual([]);
    await jest.runAllTimersAsync();

    expect(scheduler.calls).toEqual(['getPermission', 'scheduleReminders']);
    expect(scheduler.getPendingNotifications()[0]?.lines[0]).toContain('(Allotment)');
  });

  it('ignores a change that no reminder depends on', async () => {
    const { context, scheduler } = await startSync();

    await updateSettings(context, { units: 'imperial' });
    await jest.runAllTimersAsync();

    expect(scheduler.calls).toEqual([]);
  });

  it('drops a waiting refill when it is stopped', async () => {
    const { context, scheduler, stopSync } = await startSync();

    await updateSettings(context, { reminderHour: 9 });
    stopSync();
    await jest.runAllTimersAsync();

    expect(scheduler.calls).toEqual([]);
  });
});
