import {format} from 'date-fns/format';
import {enUS} from 'date-fns/locale/en-US';
import {es} from 'date-fns/locale/es';
import {parseISO} from 'date-fns/parseISO';

// parseISO, because `new Date('2027-03-31')` is 30 March in Mexico.
function formatIso(iso: string, pattern: string, language: string): string {
  return format(parseISO(iso), pattern, {
    locale: language === 'en' ? enUS : es,
  });
}

/** 31 Jan 2027, from a day or an instant. */
export function formatDay(iso: string, language: string): string {
  return formatIso(iso, 'd MMM yyyy', language);
}

/** 31 Jan */
export function formatShortDay(iso: string, language: string): string {
  return formatIso(iso, 'd MMM', language);
}

/** 10:42 */
export function formatTime(instant: string): string {
  return format(parseISO(instant), 'HH:mm');
}

/** 7 Jan 2027, 10:42 */
export function formatDayAndTime(instant: string, language: string): string {
  return `${formatDay(instant, language)}, ${formatTime(instant)}`;
}

/** The phone's day at that instant, as 2027-01-31. Such days compare as text. */
export function dayOf(instant: Date | string): string {
  return format(instant, 'yyyy-MM-dd');
}

/** 10:42 today, and 6 Jan 10:42 on any other day. */
export function formatRecentTime(
  instant: string,
  today: string,
  language: string,
): string {
  const time = formatTime(instant);
  return dayOf(instant) === today
    ? time
    : `${formatShortDay(instant, language)} ${time}`;
}
