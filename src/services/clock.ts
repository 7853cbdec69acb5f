export interface Clock {
  getNow(): Date;
  /** Lets a pending touch or frame run, between the steps of a computation that is longer than a frame. */
  yieldToEventLoop(): Promise<void>;
}

export const systemClock: Clock = {
  getNow: () => new Date(),
  yieldToEventLoop: () => new Promise((resolve) => setTimeout(resolve, 0)),
};
