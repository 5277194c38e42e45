/** A name without its case, accents, spaces or punctuation, for telling whether two are the same. */
export function plainName(name: string): string {
  return name
    .normalize('NFD')
    .replace(/[^\p{Letter}\p{Number}]/gu, '')
    .toLowerCase();
}
