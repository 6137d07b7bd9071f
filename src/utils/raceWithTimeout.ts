/** Settles like `promise`, or rejects with `timeoutError` when it is still pending after `timeoutMs`. */
export async function raceWithTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
  timeoutError: Error,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(timeoutError), timeoutMs);
  });
  try {
    return await Promise.race([promise, timeout]);
  } finally {
    clearTimeout(timer);
  }
}
