import {readFileSync} from 'node:fs';
import path from 'node:path';
import {parse} from 'csv-parse/sync';
import {testCards} from '../processor/testCards';
import {sampleClerks} from '../samples/accounts';

const NOT_FOR_PHONES =
  /^(dev|server)\/|(^|\/)node_modules\/(zod|react-native-web)\//;

export function filesNotForPhones(sourceFiles: string[]): string[] {
  return sourceFiles.filter(file => NOT_FOR_PHONES.test(file));
}

function sampleValues(): Set<string> {
  const vehicles = parse<{placa: string; serie: string}>(
    readFileSync(path.join(__dirname, '../samples/debts.csv')),
    {columns: true},
  );
  return new Set([
    ...Object.values(sampleClerks).flatMap(clerk => [
      clerk.username,
      clerk.password,
    ]),
    ...Object.values(testCards).flatMap(card => [
      card.number,
      card.number.replaceAll(' ', ''),
    ]),
    ...vehicles.flatMap(vehicle => [vehicle.placa, vehicle.serie]),
  ]);
}

/** The test logins, test cards and sample vehicles that a built file holds. */
export function sampleValuesIn(built: Buffer): string[] {
  // Hermes stores a text with any accent in it as UTF-16.
  return [...sampleValues()].filter(
    value =>
      built.includes(value) || built.includes(Buffer.from(value, 'utf16le')),
  );
}
