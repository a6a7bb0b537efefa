const initialDelayMs = 500;

/** Exponential back-off. The jitter keeps clients from retrying in step after a server restart. */
export function getBackoffMs(failureCount: number, maxDelayMs = 30_000) {
  const delayMs = Math.min(maxDelayMs, initialDelayMs * 2 ** (failureCount - 1));
  return delayMs * (0.5 + Math.random() / 2);
}
