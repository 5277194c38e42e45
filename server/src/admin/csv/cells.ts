import {BadCellError, isNot} from './faults';

const TEXT_MAX_LENGTH = 300;

// A comma before three digits groups thousands; before one or two it is the decimal mark.
const AMOUNT =
  /^(-?)\$?(-?)(\d{1,9}|[1-9]\d{0,2}(?:,\d{3}){1,2}(?!,))(?:[.,](\d{1,2}))?$/;

const YEAR = /^(19|20)\d\d$/;
const YEAR_FIRST = /^(?<year>\d{4})[-/](?<month>\d\d?)[-/](?<day>\d\d?)$/;
const DAY_FIRST = /^(?<day>\d\d?)[-/.](?<month>\d\d?)[-/.](?<year>\d{4})$/;

/** One line of text, with single spaces. */
export function readText(cell: string): string {
  if (cell === '') {
    throw new BadCellError('is empty');
  }
  if (cell.length > TEXT_MAX_LENGTH) {
    throw new BadCellError(`is longer than ${TEXT_MAX_LENGTH} characters`);
  }
  if (cell.includes('\0')) {
    throw new BadCellError('holds a NUL character');
  }
  return cell.replace(/\s{2,}|[^\S ]/g, ' ').normalize();
}

export function readCents(cell: string): number {
  const [, signBefore, signAfter, pesos, centavos = ''] =
    AMOUNT.exec(cell.replace(/\s*\$\s*/, '$')) ?? [];
  if (!pesos || (signBefore && signAfter)) {
    throw isNot(cell, 'an amount in pesos with at most two decimals');
  }
  const cents = Number(pesos.replaceAll(',', '') + centavos.padEnd(2, '0'));
  return signBefore || signAfter ? -cents : cents;
}

export function readPositiveCents(cell: string): number {
  const cents = readCents(cell);
  if (cents <= 0) {
    throw isNot(cell, 'an amount above zero');
  }
  return cents;
}

export function readYear(cell: string): number {
  if (!YEAR.test(cell)) {
    throw isNot(cell, 'a year such as 2027');
  }
  return Number(cell);
}

/** Answers in the form 2027-01-31. */
export function readDay(cell: string): string {
  const {
    year = '',
    month = '',
    day = '',
  } = (YEAR_FIRST.exec(cell) ?? DAY_FIRST.exec(cell))?.groups ?? {};
  const isoDay = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  // Date turns 30 February into a day of March.
  if (!YEAR.test(year) || new Date(isoDay).getUTCDate() !== Number(day)) {
    throw isNot(cell, 'a date such as 2027-01-31 or 31/01/2027 (day first)');
  }
  return isoDay;
}
