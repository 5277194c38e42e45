import {
  isPlate,
  isReference,
  normalizeIdentifier,
} from '@al-corriente/contract/identifiers';
import {hasValidCheckDigit} from '../../references/checkDigit';
import {readText} from './cells';
import {BadCellError, isNot} from './faults';

const SCIENTIFIC_NOTATION = /^\d([.,]\d+E\+?|E\+)\d+$/i;
// The two ways to make a spreadsheet keep digits as text: '0123 and ="0123".
const TEXT_GUARD = /^'(.*)$|^="(.*)"$/;

function lostDigits(cell: string): BadCellError {
  return new BadCellError(
    `a spreadsheet turned this into the number ${cell} and lost digits; use the original file, or open it with this column as text`,
  );
}

/** An identifier's characters, unless a spreadsheet has damaged them. */
export function readCode(cell: string): string {
  if (SCIENTIFIC_NOTATION.test(cell)) {
    throw lostDigits(cell);
  }
  return readText(cell.replace(TEXT_GUARD, '$1$2').trim());
}

export function readPlate(cell: string): string {
  const plate = normalizeIdentifier(readCode(cell));
  if (!isPlate(plate)) {
    throw isNot(cell, 'a plate of 3 to 8 letters or digits');
  }
  return plate;
}

/** Old serials may hold I, O or Q. They are stored as the digits that the app tells people to type. */
export function readSerial(cell: string): string {
  const serial = normalizeIdentifier(readCode(cell));
  if (!/^[A-Z0-9]{5,17}$/.test(serial)) {
    throw isNot(cell, 'a serial of 5 to 17 letters or digits');
  }
  return serial.replace(/[IOQ]/g, letter => (letter === 'I' ? '1' : '0'));
}

/** Takes a wrong check digit too: a bank may have taken money under a mistyped reference. */
export function readAnyReference(cell: string): string {
  const reference = normalizeIdentifier(readCode(cell));
  if (!isReference(reference)) {
    throw isNot(cell, 'a reference of 20 digits');
  }
  // A spreadsheet keeps 15 digits of a number and writes zeros for the rest.
  if (reference.endsWith('00000') && !hasValidCheckDigit(reference)) {
    throw lostDigits(cell);
  }
  return reference;
}

export function readCheckedReference(cell: string): string {
  const reference = readAnyReference(cell);
  if (!hasValidCheckDigit(reference)) {
    throw new BadCellError(`the check digit of ${reference} is wrong`);
  }
  return reference;
}
