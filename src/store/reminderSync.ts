import { createSelector } from 'reselect';
import type { IsoDate } from '../domain/dates/isoDate';
import { getOrCompute } from '../domain/records/collections';
import type { Task } from '../domain/records/planting';
import { findLastFiredDate } from '../domain/reminders/reminderPlan';
import type { Settings } from '../domain/settings/settings';
import { i18n } from '../i18n/i18n';
import type { AppContext, AppState } from './appContext';
import { selectCropsById } from './cropSelectors';
import { selectBedsById } from './gardenSelectors';
import { selectPlantingDetails, selectPlantingsById } from './plantingSelectors';
import { formatTaskTitle } from './plantingText';
import { updateSettings } from './settingsActions';
import { selectOpenTasks } from './taskSelectors';

/** Lets the edit's frame paint first, and merges a burst of edits into one refill. */
export const REFILL_DELAY_MS = 300;

const lastRefills = new WeakMap<AppContext['store'], Promise<void>>();

/** A line depends only on these tables, so an edit of a task builds no line again. */
const selectTaskLineCache = createSelector(
  [selectPlantingsById, selectCropsById, selectBedsById],
  () => new Map<string, string>(),
);

function buildTaskLine(state: AppState, task: Task): string {
  const details = selectPlantingDetails(state, task.plantingId);
  return details
    ? i18n.t('reminders:taskLine', { title: formatTaskTitle(task, details), bed: details.bed.name })
    : i18n.t(`tasks:kinds.${task.kind}`);
}

export function describeTask(state: AppState, task: Task): string {
  const key = `${task.plantingId}/${task.kind}`;
  return getOrCompute(selectTaskLineCache(state), key, () => buildTaskLine(state, task));
}

function resolveLastReminderDate({ nextReminderAt, lastReminderDate }: Settings, now: Date): IsoDate | null {
  const firedDate = nextReminderAt === null ? null : findLastFiredDate(new Date(nextReminderAt), now);
  return firedDate ?? lastReminderDate;
}

async function replaceReminders(context: AppContext): Promise<void> {
  const { reminderScheduler, clock } = context.services;
  // Before the records are loaded, an empty plan would cancel valid reminders.
  if (context.store.getState().loadStatus !== 'ready') {
    return;
  }
  const reminderPermission = await reminderScheduler.getPermission();
  context.store.setState({ reminderPermission });

  const state = context.store.getState();
  const { settings } = state;
  const lastReminderDate = resolveLastReminderDate(settings, clock.getNow());
  const tasks = selectOpenTasks(state);
  let firstFireAt: Date | null = null;
  if (reminderPermission === 'granted' && tasks.length > 0) {
    firstFireAt = await reminderScheduler.scheduleReminders(settings.reminderHour, tasks, {
      lastReminderDate,
      describeTask: (task) => describeTask(state, task),
    });
  } else {
    await reminderScheduler.cancelAllReminders();
  }

  const nextReminderAt = firstFireAt?.toISOString() ?? null;
  if (nextReminderAt !== settings.nextReminderAt || lastReminderDate !== settings.lastReminderDate) {
    await updateSettings(context, { nextReminderAt, lastReminderDate });
  }
}

/**
 * Replaces the pending reminders and updates `reminderPermission`. Calls run one at a time and never
 * reject: the tasks are already saved, and the next edit or return to the foreground tries again.
 */
export function refillReminders(context: AppContext): Promise<void> {
  const lastRefill = lastRefills.get(context.store) ?? Promise.resolve();
  const refill = lastRefill.then(() => replaceReminders(context)).catch(() => undefined);
  lastRefills.set(context.store, refill);
  return refill;
}

function listReminderInputs({ loadStatus, today, settings, records }: AppState): unknown[] {
  const { tasks, plantings, beds, customCrops } = records;
  return [loadStatus, today, settings.reminderHour, tasks, plantings, beds, customCrops];
}

/** Refills now and after every change that can alter a reminder. Returns the function that stops it. */
export function startReminderSync(context: AppContext): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleRefill(): void {
    clearTimeout(timer);
    timer = setTimeout(() => refillReminders(context), REFILL_DELAY_MS);
  }

  const unsubscribe = context.store.subscribe((state, previousState) => {
    const previousInputs = listReminderInputs(previousState);
    if (listReminderInputs(state).some((input, index) => input !== previousInputs[index])) {
      scheduleRefill();
    }
  });
  scheduleRefill();

  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
