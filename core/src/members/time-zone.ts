/** Returns the IANA name with its standard casing, or null if `timeZone` is not one. */
export function normalizeTimeZone(timeZone: string) {
  // Newer engines also accept a UTC offset, which would ignore daylight saving time.
  if (!/^[a-z]/i.test(timeZone)) return null;
  try {
    const resolved = new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
    // Intl resolves some names to an obsolete alias, such as Europe/Kyiv to Europe/Kiev.
    return resolved.toLowerCase() === timeZone.toLowerCase() ? resolved : timeZone;
  } catch {
    return null;
  }
}

/** `America/Sao_Paulo` is shown as "America/Sao Paulo". */
export const formatTimeZoneName = (timeZone: string) => timeZone.replaceAll('_', ' ');
