/** Lowercases `text` and drops its combining marks, so that a filter typed without accents matches. */
export function foldFilterText(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
}
