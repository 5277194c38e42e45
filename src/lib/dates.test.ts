import {dayOf, formatDay, formatRecentTime} from './dates';

it.each([
  ['en', '31 Jan 2027'],
  ['es', '31 ene 2027'],
])('shows a day as that same day in Mexico, in %s', (language, text) => {
  expect(formatDay('2027-01-31', language)).toBe(text);
});

it("counts a late evening as the phone's day, not as tomorrow in UTC", () => {
  expect(dayOf('2027-02-01T05:30:00.000Z')).toBe('2027-01-31');
});

it("adds the day to a time that is not today's", () => {
  expect(formatRecentTime('2027-01-06T16:42:00.000Z', '2027-01-07', 'en')).toBe(
    '6 Jan 10:42',
  );
});
