import {BadCellError, isNot} from './faults';

const TEXT_MAX_LENGTH = 300;

const PESOS = [
  /\d{1,9}/,
  // A comma before three digits groups thousands; before one or two it is the decimal mark.
  /[1-9]\d{0,2}(?:,\d{3}){1,2}(?!,)/,
  /[1-9]\d{0,2}(?:\s\d{3}){1,2}/,
  // 1.177 alone is ambiguous, but 1.177,50 is not.
  /[1-9]\d{0,2}(?:\.\d{3}){1,2}(?=,)/,
]
  .map(form => form.source)
  .join('|');
const AMOUNT = new RegExp(`^(\\D*)(${PESOS})(?:[.,](\\d\\d?))?(\\D*)$`);
const CURRENCY = /\$|MXN|\s/gi;
const MINUS_FORMS = ['-1', '−1', '1-', '(1)'];

const YEAR = /^(19|20)\d\d$/;
const YEAR_FIRST = /^(?<year>\d{4})[-/](?<month>\d\d?)[-/](?<day>\d\d?)$/;
const DAY_FIRST = /^(?<day>\d\d?)[-/.](?<month>\d\d?)[-/.](?<year>\d{4})$/;
const TIME_OF_DAY = /[ T]\d\d?:\d\d(:\d\d)?(\s?[ap]\.?\s?m\.?)?$/i;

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
  const [, before, pesos, centavos = '', after] = AMOUNT.exec(cell) ?? [];
  const sign =
    before || after ? `${before}1${after}`.replace(CURRENCY, '') : '1';
  const isNegative = MINUS_FORMS.includes(sign);
  if (!pesos || (sign !== '1' && !isNegative)) {
    throw isNot(cell, 'an amount in pesos with at most two decimals');
  }
  const cents = Number(pesos.replace(/\D/g, '') + centavos.padEnd(2, '0'));
  return isNegative ? -cents : cents;
}

export function readPositiveCents(cell: string): number {
  const cents = readCents(cell);
  if (cents <= 0) {
    throw isNot(cell, 'an amount above zero');
  }
  return cents;
}

export function readYear(cell: string): number {
  // A column formatted as numbers is saved as 2,027.00.
  const year = cell.replace(/[.,]00?$/, '').replace(/[.,\s](?=\d{3}$)/, '');
  if (!YEAR.test(year)) {
    throw isNot(cell, 'a year such as 2027');
  }
  return Number(year);
}

/** Answers in the form 2027-01-31. */
export function readDay(cell: string): string {
  const date = cell.replace(TIME_OF_DAY, '');
  const {
    year = '',
    month = '',
    day = '',
  } = (YEAR_FIRST.exec(date) ?? DAY_FIRST.exec(date))?.groups ?? {};
  const isoDay = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  // Date turns 30 February into a day of March.
  if (!YEAR.test(year) || new Date(isoDay).getUTCDate() !== Number(day)) {
    throw isNot(cell, 'a date such as 2027-01-31 or 31/01/2027 (day first)');
  }
  return isoDay;
}
