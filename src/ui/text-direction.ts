const FIRST_LETTER_PATTERN = /\p{L}/u;
// Hebrew through Arabic Extended-A, and the Hebrew and Arabic presentation forms.
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Decides by the first letter, as rule P2 of the Unicode bidirectional algorithm does. */
export function isRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT_PATTERN.test(FIRST_LETTER_PATTERN.exec(text)?.[0] ?? '');
}
