// Small enough that a phone reads, serializes and hashes one batch within a time slice.
const BATCH_LENGTH = 64 * 1024;

/** Serializes each of `values` as one line of JSON, and yields the UTF-8 bytes in batches of whole lines. */
export function* encodeJsonLines(values: Iterable<unknown>): Generator<Uint8Array> {
  const encoder = new TextEncoder();
  let batch = '';
  for (const value of values) {
    batch += `${JSON.stringify(value)}\n`;
    if (batch.length < BATCH_LENGTH) continue;
    yield encoder.encode(batch);
    batch = '';
  }
  if (batch !== '') yield encoder.encode(batch);
}

/** Decodes UTF-8 that arrives in parts, which can end inside a line or a character. */
export class LineDecoder {
  private readonly decoder = new TextDecoder();
  /** The text after the last line break. */
  incompleteLine = '';

  /** Returns the lines that `bytes` completes, without their line breaks. */
  decodeLines(bytes: Uint8Array): string[] {
    const lines = this.decoder.decode(bytes, { stream: true }).split('\n');
    lines[0] = this.incompleteLine + lines[0];
    this.incompleteLine = lines.pop() ?? '';
    return lines;
  }
}
