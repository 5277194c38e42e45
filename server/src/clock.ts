export interface Clock {
  timeZone: string;
  now(): Date;
  /** The state's current day, as 2027-01-31. */
  today(): string;
}

export function createClock(
  timeZone: string,
  now: () => Date = () => new Date(),
): Clock {
  // Canada's date format is the ISO one.
  const dayFormat = new Intl.DateTimeFormat('en-CA', {timeZone});
  return {timeZone, now, today: () => dayFormat.format(now())};
}

export function addMinutes(instant: Date, minutes: number): Date {
  return new Date(instant.getTime() + minutes * 60_000);
}

export function lastDayOfMonth(day: string): string {
  const date = new Date(day);
  date.setUTCMonth(date.getUTCMonth() + 1, 0);
  return date.toISOString().slice(0, 10);
}
