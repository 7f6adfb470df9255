/** Returns `text` in lower case with е for ё, for comparing Russian names. */
export function foldCase(text: string): string {
  return text.toLowerCase().replace(/ё/g, 'е');
}
