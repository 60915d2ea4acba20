/** Returns the letters of `text` in lowercase, without accents or ligatures. */
export function getLetters(text: string): string {
  return text.normalize('NFKD').toLowerCase().replace(/\P{L}/gu, '');
}

/** Returns how many letters of `letters` are not matched by one of `otherLetters`, in any order. */
export function countUnmatchedLetters(letters: string, otherLetters: string): number {
  const excessCounts = new Map<string, number>();
  for (const letter of letters) excessCounts.set(letter, (excessCounts.get(letter) ?? 0) + 1);
  for (const letter of otherLetters) excessCounts.set(letter, (excessCounts.get(letter) ?? 0) - 1);
  return [...excessCounts.values()].reduce((sum, count) => sum + Math.max(0, count), 0);
}
