import type { Clock } from './clock';

/** Runs a computation that is longer than a frame, and lets a touch or a frame run at each of its `yield`s. */
export async function runInTasks<Result>(clock: Clock, steps: Generator<void, Result>): Promise<Result> {
  let step = steps.next();
  while (!step.done) {
    await clock.yieldToEventLoop();
    step = steps.next();
  }
  return step.value;
}
