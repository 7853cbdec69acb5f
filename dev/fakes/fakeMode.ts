import type { ServiceResult } from '../../src/services/serviceResult';

export const FAKE_MODES = ['working', 'slow', 'unreachable', 'refusing'] as const;
export type FakeMode = (typeof FAKE_MODES)[number];

/** Every fake has this field. Assigning it changes the behaviour of later calls. */
export interface FakeControls {
  mode: FakeMode;
}

export const SLOW_DELAY_MS = 10_000;

export async function respondInMode<Value>(
  mode: FakeMode,
  getValue: () => Value,
): Promise<ServiceResult<Value>> {
  if (mode === 'unreachable') {
    throw new Error('The fake service is in unreachable mode');
  }
  if (mode === 'refusing') {
    return { isOk: false, errorCode: 'refused' };
  }
  if (mode === 'slow') {
    await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
  }
  return { isOk: true, value: getValue() };
}
