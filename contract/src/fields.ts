import {z} from 'zod';
import {
  isPlate,
  isReference,
  isSerial,
  isSerialEnding,
  normalizeIdentifier,
} from './identifiers';

function identifier(
  isValid: (value: string) => boolean,
  rule: string,
): z.ZodString {
  return z
    .string()
    .overwrite(normalizeIdentifier)
    .refine(isValid, `must be ${rule}`)
    .describe(rule);
}

export const plate = identifier(isPlate, '3 to 8 letters or digits');
export const serialEnding = identifier(
  isSerialEnding,
  '5 letters or digits, without I, O or Q',
);
export const serial = identifier(
  isSerial,
  '17 letters or digits, without I, O or Q',
);
export const reference = identifier(isReference, '20 digits');

export const uuid = z.guid();
export const cents = z.int().describe('Centavos of MXN');
export const day = z.iso.date();
export const instant = z.iso.datetime();

/** A line that someone typed. PostgreSQL cannot store NUL, so it is refused here. */
export function typedLine(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(text => !text.includes('\0'), 'must not hold a NUL character');
}

export const idParamsSchema = z.object({id: uuid});
