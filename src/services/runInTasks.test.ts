import { systemClock } from './clock';
import { runInTasks } from './runInTasks';

describe('runInTasks', () => {
  it('runs a pending timer between two steps', async () => {
    const events = [];
    function* computeInSteps() {
      setTimeout(() => events.push('timer'), 0);
      yield;
      events.push('second step');
    }

    await runInTasks(systemClock, computeInSteps());

    expect(events).toEqual(['timer', 'second step']);
  });

  it('rejects with the error of a later step', async () => {
    function* failInSecondStep() {
      yield;
      throw new RangeError('Injected failure');
    }

    await expect(runInTasks(systemClock, failInSecondStep())).rejects.toThrow(RangeError);
  });
});
