export interface Clock {
  getNow(): Date;
  /** Resolves in a later task, after any pending touch or frame. */
  yieldToEventLoop(): Promise<void>;
}

export const systemClock: Clock = {
  getNow: () => new Date(),
  yieldToEventLoop: () => new Promise((resolve) => setTimeout(resolve, 0)),
};
