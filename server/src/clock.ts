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
  let known = {minute: NaN, day: ''};

  // Formatting a date is slow, and a day changes only on the minute.
  function today(): string {
    const instant = now();
    const minute = Math.floor(instant.getTime() / 60_000);
    if (minute !== known.minute) {
      known = {minute, day: dayFormat.format(instant)};
    }
    return known.day;
  }

  return {timeZone, now, today};
}

export function addMinutes(instant: Date, minutes: number): Date {
  return new Date(instant.getTime() + minutes * 60_000);
}

export function lastDayOfMonth(day: string): string {
  const date = new Date(day);
  date.setUTCMonth(date.getUTCMonth() + 1, 0);
  return date.toISOString().slice(0, 10);
}
