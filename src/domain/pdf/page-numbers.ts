const ROMAN_NUMERAL = /^(?=[ivxlc])c{0,3}(?:xc|xl|l?x{0,3})(?:ix|iv|v?i{0,3})$/i;
const ROMAN_DIGIT_VALUES: Record<string, number> = { i: 1, v: 5, x: 10, l: 50, c: 100 };
// "12", "- 12 -", "[xii]", "Page 12", "12/40", "Page 12 of 40".
const PAGE_NUMBER =
  /^[-–—[(|·•\s]*(?:(?:page|p\.|pág\.|página|pagina|seite|strona|sida|side|стр\.|страница|صفحة|第) ?)?(\d{1,5}|[ivxlc]{1,8})(?: ?(?:\/|of|de|di|sur|von|van|из|من) ?\d{1,5})?[-–—\])|·•页頁\s]*$/i;
const EASTERN_ARABIC_DIGIT = /[٠-٩۰-۹]/g;
const MAX_PAGE_NUMBER_LENGTH = 24;

/** Returns the number of a line that has the form of a page number and nothing else. */
export function parsePageNumber(text: string): number | null {
  if (text.length > MAX_PAGE_NUMBER_LENGTH) return null;
  // Both digit blocks start at a multiple of 16.
  const asciiText = text.replace(EASTERN_ARABIC_DIGIT, (digit) => String(digit.charCodeAt(0) % 16));
  const numeral = PAGE_NUMBER.exec(asciiText)?.[1];
  if (numeral === undefined) return null;
  return /\d/.test(numeral) ? Number(numeral) : parseRomanNumeral(numeral);
}

function parseRomanNumeral(numeral: string): number | null {
  if (!ROMAN_NUMERAL.test(numeral)) return null;
  const values = [...numeral.toLowerCase()].map((digit) => ROMAN_DIGIT_VALUES[digit]);
  return values.reduce((sum, value, index) => sum + (value < values[index + 1] ? -value : value), 0);
}
