/** A day on the device's own calendar, as YYYY-MM-DD. */
export type LocalDate = string;

export const DAY_MS = 86_400_000;

export function isLocalDate(value: unknown): value is LocalDate {
  return (
    typeof value === 'string' &&
    /^\d{4}-\d\d-\d\d$/.test(value) &&
    !Number.isNaN(Date.parse(value))
  );
}

export function localDateOf(moment: Date): LocalDate {
  const wallClockMs = moment.getTime() - moment.getTimezoneOffset() * 60_000;
  return new Date(wallClockMs).toISOString().slice(0, 10);
}

/** Bare dates parse as UTC, where every day has 24 hours. */
export function daysBetween(from: LocalDate, to: LocalDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function addDays(date: LocalDate, days: number): LocalDate {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

/** From 0 for Monday to 6 for Sunday. */
export function weekdayOf(date: LocalDate): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

export function msUntilMidnight(moment: Date): number {
  const midnight = new Date(moment);
  midnight.setHours(24, 0, 0, 0);
  return midnight.getTime() - moment.getTime();
}
