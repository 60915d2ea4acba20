/** Returns "p. 63" or "p. 63–64" from printed page labels. */
export function formatPageLocator(firstLabel: string, lastLabel: string): string {
  return firstLabel === lastLabel ? `p. ${firstLabel}` : `p. ${firstLabel}–${lastLabel}`;
}
