/** A service that refuses resolves with an error result. One that is unreachable rejects. */
export type ServiceResult<Value> = { isOk: true; value: Value } | { isOk: false; errorCode: string };

export const SERVICE_TIMEOUT_MS = 8_000;

/** Merges the three kinds of failure (refusal, rejection and timeout) into one error result. */
export async function awaitServiceResult<Value>(
  pendingResult: Promise<ServiceResult<Value>>,
  timeoutMs = SERVICE_TIMEOUT_MS,
): Promise<ServiceResult<Value>> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeoutResult = new Promise<ServiceResult<Value>>((resolve) => {
    timer = setTimeout(() => resolve({ isOk: false, errorCode: 'timeout' }), timeoutMs);
  });
  try {
    return await Promise.race([pendingResult, timeoutResult]);
  } catch {
    return { isOk: false, errorCode: 'unreachable' };
  } finally {
    clearTimeout(timer);
  }
}
