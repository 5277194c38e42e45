// The phone imports this file, so it must stay free of zod.

export const REFERENCE_LENGTH = 20;
export const SERIAL_LENGTH = 17;
export const SERIAL_ENDING_LENGTH = 5;

// Pasted text brings typographic dashes and invisible marks along.
const SEPARATORS = /[\s\-\u2010-\u2015\u2212\u200B-\u200F\u202A-\u202E]/g;

/** A plate, serial or reference as it is stored, from how someone typed it. */
export function normalizeIdentifier(typed: string): string {
  return typed.replace(SEPARATORS, '').toUpperCase();
}

export function isPlate(value: string): boolean {
  return /^[A-Z0-9]{3,8}$/.test(value);
}

/** Serials never hold I, O or Q, which are too like 1 and 0. */
export function hasLookAlikeLetter(serial: string): boolean {
  return /[IOQ]/.test(serial);
}

function hasOnlySerialCharacters(value: string): boolean {
  return /^[A-Z0-9]+$/.test(value) && !hasLookAlikeLetter(value);
}

export function isSerialEnding(value: string): boolean {
  return (
    value.length === SERIAL_ENDING_LENGTH && hasOnlySerialCharacters(value)
  );
}

export function isSerial(value: string): boolean {
  return value.length === SERIAL_LENGTH && hasOnlySerialCharacters(value);
}

/** The shape alone: only the server judges the check digit. */
export function isReference(value: string): boolean {
  return value.length === REFERENCE_LENGTH && /^\d+$/.test(value);
}
