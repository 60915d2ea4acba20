/** Returns "p. 63" or "p. 63–64" from printed page labels. */
export function formatPageLocator(firstLabel: string, lastLabel: string): string {
  return firstLabel === lastLabel ? `p. ${firstLabel}` : `p. ${firstLabel}–${lastLabel}`;
}

/** False for a locator that starts with the title of a chapter or a part, and so repeats a heading. */
export function isNumberedLocator(locator: string): boolean {
  return /^(p|ch)\. /.test(locator);
}
