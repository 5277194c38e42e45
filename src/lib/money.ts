/** $1,234.50. Written out because `Intl` differs from phone to phone. */
export function formatAmount(cents: number): string {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  const pesos = digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, ',');
  return `${cents < 0 ? '−' : ''}$${pesos}.${digits.slice(-2)}`;
}

/** $1,234.50 MXN */
export function formatTotal(cents: number): string {
  return `${formatAmount(cents)} MXN`;
}
