/** The Luhn (mod-10) digit that completes these digits. */
export function checkDigit(digits: string): string {
  const sum = [...digits]
    .reverse()
    .map((digit, position) => Number(digit) * (position % 2 === 0 ? 2 : 1))
    .reduce((total, value) => total + (value > 9 ? value - 9 : value), 0);
  return String((10 - (sum % 10)) % 10);
}

export function hasValidCheckDigit(reference: string): boolean {
  return reference.endsWith(checkDigit(reference.slice(0, -1)));
}
