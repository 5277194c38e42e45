/** SQL for an amount of centavos as exact pesos, such as 1177.50. */
export function pesos(cents: string): string {
  return `round((${cents}) * 0.01, 2)`;
}
