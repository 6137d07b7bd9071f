export const LOCK_TIMEOUT_MS = 5 * 60 * 1000;

/** A negative duration means that the clock was set back, which must not defeat the lock. */
export function isLockRequired(backgroundDurationMs: number): boolean {
  return backgroundDurationMs >= LOCK_TIMEOUT_MS || backgroundDurationMs < 0;
}
