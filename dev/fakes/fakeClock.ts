import type { Clock } from '../../src/services/clock';

export interface FakeClock extends Clock {
  now: Date;
}

export function createFakeClock(now: Date): FakeClock {
  const clock: FakeClock = { now, getNow: () => clock.now, yieldToEventLoop: async () => {} };
  return clock;
}
