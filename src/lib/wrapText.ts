/** Breaks text into lines of at most `length` characters, between words where it can. */
export function wrapText(text: string, length: number): string[] {
  const line = new RegExp(`\\S.{0,${length - 1}}(?=\\s|$)|\\S{${length}}`, 'g');
  return text.match(line) ?? [''];
}
