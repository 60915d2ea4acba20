import { AppError } from '../errors/app-error';
import { cleanText } from '../text/clean-text';

export const MAX_CHANGELOG_LENGTH = 500;

/** Counts code points, so that an emoji is one character. Surrounding whitespace is not stored. */
export function countChangelogCharacters(input: string): number {
  return [...cleanText(input).trim()].length;
}

/** Returns the changelog to store, or null for a blank one. */
export function parseChangelog(input: string): string | null {
  const characterCount = countChangelogCharacters(input);
  if (characterCount > MAX_CHANGELOG_LENGTH) {
    const message = `changelog has ${characterCount} characters, above ${MAX_CHANGELOG_LENGTH}`;
    throw new AppError('invalid-input', message);
  }
  return cleanText(input).trim() || null;
}
