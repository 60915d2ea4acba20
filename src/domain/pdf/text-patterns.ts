const SENTENCE_END =
  /[.!?:…。！？：؟।۔][\s"'’”»«“›)\]）」』*†‡⁰¹²³⁴-⁹,]*$|[.!?]\s?\[[\d,–-]+\]$|[—–]["'’”»]$/;
const MID_SENTENCE_START = /^(?:[("'‘“[]?\p{Ll}|\d{4}[a-z]?[),;])/u;
const BULLET = /^(?:[•◦▪▫■□●○◆◇‣⁃∙▶►➢➤✓✔・\uf000-\uf0ff]|[*·] )/;
const ENUMERATOR = /^(?:[-–—] |\(?(?:\d{1,3}|[a-z]|[ivx]{1,4})[.)] |\[\w{1,12}\] |[⁰¹²³⁴-⁹]+ ?\p{Lu}|[①-⑳])/u;
const CAPTION_LABEL =
  /^(?:fig(?:ur[ae]?)?|tab(?:le(?:au)?|ell[ae]|ela|la)?|abb(?:ildung)?|chart|graph|gráfico|quadro|cuadro|scheme|listing|plate|exhibit|рис(?:унок)?|таблица|rysunek|شكل|جدول|[図图表])\.? ?[a-z]?\d+(?:[.-]\d+)*/i;
const CAPTION_TEXT_START = /^(?:$|\s?[.:：|–—-]| (?!\p{Ll}))/u;
// OCR layers mark a line-end hyphen with the not sign, and some InDesign fonts map it to the non-breaking hyphen.
const HYPHENS = '-\u2010\u2011¬';
const LEADER_END = /(?:\. ?){4,}\s*[\divxlc]+$/;
// The patterns that end in "$" need only a line's last characters, and a regular expression tries every start.
const TAIL_LENGTH = 16;

/** A colon counts, because it ends a paragraph that introduces a list or a quotation. */
export function endsSentence(text: string): boolean {
  return SENTENCE_END.test(text.slice(-TAIL_LENGTH));
}

export function endsWithHyphenatedWord(text: string): boolean {
  return HYPHENS.includes(text[text.length - 1]) && /[\p{L}\p{M}]/u.test(text[text.length - 2] ?? '');
}

/** Whether the line ends with a dot leader and a page number, as in a table of contents. */
export function endsWithLeader(text: string): boolean {
  return LEADER_END.test(text.slice(-TAIL_LENGTH));
}

/** Whether the line starts in lowercase or with the year of a citation. It is false for a script without case. */
export function startsMidSentence(text: string): boolean {
  return MID_SENTENCE_START.test(text);
}

export function startsWithCapital(text: string): boolean {
  return /^\p{Lu}/u.test(text);
}

export function startsWithoutCase(text: string): boolean {
  return /^\p{Lo}/u.test(text);
}

export function startsWithNoteMarker(text: string): boolean {
  return /^[⁰¹²³⁴-⁹†‡]/.test(text);
}

export function startsWithBullet(text: string): boolean {
  return BULLET.test(text);
}

/** Unlike a bullet, a number or a dash can also start a wrapped line by chance. */
export function startsWithEnumerator(text: string): boolean {
  return ENUMERATOR.test(text);
}

/** "Figure 2. Map" is a caption, and "Figure 2 shows" is not. */
export function startsWithCaptionLabel(text: string): boolean {
  const label = CAPTION_LABEL.exec(text)?.[0];
  return label !== undefined && CAPTION_TEXT_START.test(text.slice(label.length));
}

export function isSentenceBoundary(line: string, nextLine: string): boolean {
  return endsSentence(line) && !startsMidSentence(nextLine);
}
