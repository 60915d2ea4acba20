import type { ParsedSection } from '../parsed-document';
import { countLegalPhrases, measureOtherProse } from './legal-phrases';
import { profileContent, type ContentProfile } from './noise-content';
import { classifyNoiseHeading, type NoiseKind } from './noise-headings';

// Without a telling heading, a list must be this long and make up this much of its section.
const MIN_ENTRY_COUNT = 5;
const MIN_ENTRY_SHARE = 0.7;
const MIN_ORDERED_RATIO = 0.85;
// A section headed "Index" or "References" with more prose than this is a chapter on that subject.
const MAX_PROSE_SHARE = 0.6;
// About two printed pages. A longer section with a notice in it also holds text worth keeping.
const MAX_NOTICE_LENGTH = 3000;
const MAX_ONE_LINE_NOTICE_LENGTH = 300;
const MIN_NOTICE_PHRASE_COUNT = 3;
// A paper's abstract often shares its section with the publisher's notice.
const MAX_OTHER_PROSE_SHARE = 0.2;

function classifyList(profile: ContentProfile): NoiseKind | null {
  // Some journals give each reference its own outline entry.
  if (profile.paragraphCount < MIN_ENTRY_COUNT) return profile.citationShare === 1 ? 'references' : null;
  if (profile.citationShare >= MIN_ENTRY_SHARE) return 'references';
  if (profile.pageEntryShare + profile.numberedEntryShare < MIN_ENTRY_SHARE) return null;
  // A table of figures also ends its rows in numbers, but in neither order.
  if (profile.numberedEntryShare > profile.pageEntryShare || profile.ascendingPageRatio >= MIN_ORDERED_RATIO)
    return 'contents';
  return profile.alphabeticalRatio >= MIN_ORDERED_RATIO ? 'index' : null;
}

function classifyLegalText(
  section: ParsedSection,
  headingKind: NoiseKind | null,
  profile: ContentProfile,
): NoiseKind | null {
  const isShort = profile.characterCount <= MAX_NOTICE_LENGTH;
  const hasLegalHeading = headingKind === 'copyright' || headingKind === 'licence';
  if (!isShort && !hasLegalHeading) return null;
  const { copyright, licence } = countLegalPhrases(section.paragraphs);
  if (hasLegalHeading) {
    const isConfirmed =
      profile.characterCount <= MAX_ONE_LINE_NOTICE_LENGTH || copyright + licence >= (isShort ? 1 : 2);
    return isConfirmed ? headingKind : null;
  }
  if (copyright + licence < MIN_NOTICE_PHRASE_COUNT) return null;
  if (measureOtherProse(section.paragraphs) > MAX_OTHER_PROSE_SHARE * profile.characterCount) return null;
  return licence > copyright ? 'licence' : 'copyright';
}

/**
 * Returns the kind of boilerplate that a section's own text looks like, or null. The heading alone is not
 * enough if the text contradicts it, and the text alone is enough if it is clear.
 */
export function detectNoise(section: ParsedSection): NoiseKind | null {
  const headingKind = classifyNoiseHeading(section.heading);
  const profile = profileContent(section.paragraphs);
  const listKind = classifyList(profile);
  if (headingKind === 'contents' || headingKind === 'index' || headingKind === 'references') {
    // "Índice" and "Index" head a table of contents in some books and an index in others.
    if (headingKind === 'index' && listKind === 'contents') return listKind;
    return profile.proseShare <= MAX_PROSE_SHARE ? headingKind : null;
  }
  return listKind ?? classifyLegalText(section, headingKind, profile);
}
