import {randomInt} from 'node:crypto';
import type {DebtLine} from '@al-corriente/contract';
import {lastDayOfMonth} from '../clock';
import {checkDigit} from '../references/checkDigit';

/** A reference fixes these years, this amount and this expiry. */
export interface Quote {
  reference: string;
  years: number[];
  amountCents: number;
  expiresAt: string;
}

export function sumOfLines(lines: DebtLine[]): number {
  return lines.reduce((total, line) => total + line.amountCents, 0);
}

function newVehicleReference(): string {
  const digits = `9${Array.from({length: 18}, () => randomInt(10)).join('')}`;
  return digits + checkDigit(digits);
}

export function quoteDebt(lines: DebtLine[], today: string): Quote {
  return {
    reference: newVehicleReference(),
    years: [...new Set(lines.map(line => line.year))],
    amountCents: sumOfLines(lines),
    expiresAt: lastDayOfMonth(today),
  };
}
