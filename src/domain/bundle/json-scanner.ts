import { AppError } from '../errors/app-error';
import { MAX_NESTING_DEPTH } from '../limits';

const MAX_QUOTED_KEY_LENGTH = 60;

export function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch (error) {
    throw new AppError('bundle-syntax', 'A key or value is not valid JSON', { cause: error });
  }
}

/** Adds `key` to the keys of one object. JSON.parse would silently keep the last of two equal keys. */
export function addUniqueKey(keys: Set<string>, key: unknown): string {
  if (typeof key !== 'string') throw new AppError('bundle-syntax', 'An object key is not a string');
  if (keys.has(key)) {
    const quotedKey = JSON.stringify(key.slice(0, MAX_QUOTED_KEY_LENGTH));
    throw new AppError('bundle-duplicate-field', `The key ${quotedKey} occurs twice in one object`);
  }
  keys.add(key);
  return key;
}

/**
 * Returns the index of the first `,`, `:`, `]` or `}` after the JSON value that starts at `startIndex`,
 * or -1 if `text` ends first. Rejects duplicate keys and leaves other syntax errors to `parseJson`.
 */
export function findDelimiterAfterValue(text: string, startIndex: number): number {
  const keysByDepth: Set<string>[] = [];
  const punctuation = /["{}[\],:]/g;
  let lastString = '';
  punctuation.lastIndex = startIndex;
  while (punctuation.test(text)) {
    const index = punctuation.lastIndex - 1;
    const character = text[index];
    if (character === '"') {
      const endIndex = findClosingQuote(text, index);
      if (endIndex === -1) return -1;
      lastString = text.slice(index, endIndex + 1);
      punctuation.lastIndex = endIndex + 1;
    } else if (character === '{' || character === '[') {
      if (keysByDepth.push(new Set()) > MAX_NESTING_DEPTH) {
        throw new AppError('bundle-invalid-field', `A value is nested more than ${MAX_NESTING_DEPTH} deep`);
      }
    } else if (keysByDepth.length === 0) {
      return index;
    } else if (character === ':') {
      addUniqueKey(keysByDepth[keysByDepth.length - 1], parseJson(lastString));
      lastString = '';
    } else if (character !== ',') {
      keysByDepth.pop();
    }
  }
  return -1;
}

function findClosingQuote(text: string, openingIndex: number): number {
  let index = text.indexOf('"', openingIndex + 1);
  while (index !== -1 && isEscaped(text, index)) index = text.indexOf('"', index + 1);
  return index;
}

function isEscaped(text: string, index: number): boolean {
  let backslashCount = 0;
  while (text[index - 1 - backslashCount] === '\\') backslashCount += 1;
  return backslashCount % 2 === 1;
}
