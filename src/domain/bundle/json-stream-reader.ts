import type { ByteSource } from '../byte-source';
import type { Checkpoint } from '../checkpoint';
import { AppError } from '../errors/app-error';
import { addUniqueKey, findDelimiterAfterValue, parseJson } from './json-scanner';

// Covers the ASCII magic number of a PDF or a ZIP, so that they fail as other formats, not as bad UTF-8.
const FIRST_READ_BYTE_COUNT = 4;
// Small enough to decode within a time slice in JavaScript, as Expo's TextDecoder does.
const READ_BYTE_COUNT = 128 * 1024;
// Thousands of times the size of a chunk, and far below the longest string that Hermes can hold.
const MAX_VALUE_LENGTH = 32_000_000;

/** Reads a UTF-8 JSON file one member or element at a time, holding only the text of the current one. */
export class JsonStreamReader {
  private readonly decoder = new TextDecoder('utf-8', { fatal: true });
  private byteOffset = 0;
  private text = '';
  private index = 0;

  constructor(
    private readonly source: ByteSource,
    private readonly checkpoint: Checkpoint,
    private readonly onBytesRead: (bytes: Uint8Array) => void,
  ) {}

  /** Skips whitespace and returns the next character without consuming it, or null at the end. */
  async peekCharacter(): Promise<string | null> {
    const nonWhitespace = /[^ \t\r\n]/g;
    do {
      nonWhitespace.lastIndex = this.index;
      if (nonWhitespace.test(this.text)) {
        this.index = nonWhitespace.lastIndex - 1;
        return this.text[this.index];
      }
      this.index = this.text.length;
    } while (await this.readMoreText());
    return null;
  }

  /** Consumes an object. `readMemberValue` must consume the value of the member named `key`. */
  async readObject(readMemberValue: (key: string) => Promise<void>): Promise<void> {
    const keys = new Set<string>();
    await this.readList('{', '}', async () => {
      const key = addUniqueKey(keys, await this.readValue());
      await this.consumeCharacter(':');
      await readMemberValue(key);
    });
  }

  async readArray(onElement: (element: unknown) => void): Promise<void> {
    await this.readList('[', ']', async () => onElement(await this.readValue()));
  }

  /** Consumes one whole key, member value or array element. */
  async readValue(): Promise<unknown> {
    await this.checkpoint();
    let endIndex = findDelimiterAfterValue(this.text, this.index);
    while (endIndex === -1) {
      if (this.text.length - this.index > MAX_VALUE_LENGTH) {
        throw new AppError('bundle-invalid-field', `A value is longer than ${MAX_VALUE_LENGTH} characters`);
      }
      if (!(await this.readMoreText())) throw this.createTruncationError();
      endIndex = findDelimiterAfterValue(this.text, this.index);
    }
    const json = this.text.slice(this.index, endIndex);
    this.index = endIndex;
    return parseJson(json);
  }

  private async readList(opening: string, closing: string, readItem: () => Promise<void>): Promise<void> {
    await this.consumeCharacter(opening);
    if ((await this.peekCharacter()) !== closing) await readItem();
    while ((await this.peekCharacter()) === ',') {
      this.index += 1;
      await readItem();
    }
    await this.consumeCharacter(closing);
  }

  private async consumeCharacter(expected: string): Promise<void> {
    const actual = await this.peekCharacter();
    if (actual === null) throw this.createTruncationError();
    if (actual !== expected) throw new AppError('bundle-syntax', `Expected "${expected}", found "${actual}"`);
    this.index += 1;
  }

  private createTruncationError(): AppError {
    return new AppError('bundle-truncated', `The JSON is incomplete after ${this.byteOffset} bytes`);
  }

  /** Returns false at the end of the file. Doubling the unread text keeps a long value's rescans linear. */
  private async readMoreText(): Promise<boolean> {
    await this.checkpoint();
    const unreadText = this.text.slice(this.index);
    const byteCount =
      this.byteOffset === 0 ? FIRST_READ_BYTE_COUNT : Math.max(READ_BYTE_COUNT, unreadText.length);
    const bytes = await this.source.readRange(this.byteOffset, byteCount);
    if (bytes.length === 0) {
      // An incomplete UTF-8 sequence after the last value is an error. Within a value it is truncation.
      if (unreadText === '') this.decodeBytes(bytes);
      return false;
    }
    this.text = unreadText + this.decodeBytes(bytes);
    this.index = 0;
    this.byteOffset += bytes.length;
    this.onBytesRead(bytes);
    return true;
  }

  private decodeBytes(bytes: Uint8Array): string {
    try {
      return this.decoder.decode(bytes, { stream: bytes.length > 0 });
    } catch (error) {
      const message = `Invalid UTF-8 in the ${bytes.length} bytes from offset ${this.byteOffset}`;
      throw new AppError('bundle-encoding', message, { cause: error });
    }
  }
}
