import {isPlate, normalizeIdentifier} from '@al-corriente/contract/identifiers';
import {BadCellError} from './faults';

const TEXT_MAX_LENGTH = 300;

// A comma before three digits groups thousands; before one or two it is the decimal mark.
const AMOUNT =
  /^(-?)\$?(-?)(\d{1,9}|[1-9]\d{0,2}(?:,\d{3}){1,2}(?!,))(?:[.,](\d{1,2}))?$/;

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
  return cell.replace(/\s+/g, ' ').normalize();
}

export function readCents(cell: string): number {
  const [, signBefore, signAfter, pesos, centavos = ''] =
    AMOUNT.exec(cell.replace(/\s*\$\s*/, '$')) ?? [];
  if (!pesos || (signBefore && signAfter)) {
    throw new BadCellError(
      `"${cell}" is not an amount in pesos with at most two decimals`,
    );
  }
  const cents = Number(pesos.replaceAll(',', '') + centavos.padEnd(2, '0'));
  return signBefore || signAfter ? -cents : cents;
}

export function readYear(cell: string): number {
  if (!/^(19|20)\d\d$/.test(cell)) {
    throw new BadCellError(`"${cell}" is not a year such as 2027`);
  }
  return Number(cell);
}

export function readPlate(cell: string): string {
  const plate = normalizeIdentifier(cell);
  if (!isPlate(plate)) {
    throw new BadCellError(`"${cell}" is not 3 to 8 letters or digits`);
  }
  return plate;
}

/** Old serials may hold I, O or Q. They are stored as the digits that the app tells people to type. */
export function readSerial(cell: string): string {
  const serial = normalizeIdentifier(cell);
  if (!/^[A-Z0-9]{5,17}$/.test(serial)) {
    throw new BadCellError(`"${cell}" is not 5 to 17 letters or digits`);
  }
  return serial.replaceAll('I', '1').replace(/[OQ]/g, '0');
}
