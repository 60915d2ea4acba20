import type { ByteSource } from '../../domain/byte-source';
import type { Checkpoint } from '../../domain/checkpoint';
import type { FileWriter } from '../../platform/file-store';

// Hermes decodes and parses a slice of this size within one time slice.
const SLICE_LENGTH = 128 * 1024;

/** Writes each of `records` as one line of JSON. */
export async function writeJsonLines(
  records: readonly unknown[],
  write: FileWriter['write'],
  checkpoint: Checkpoint,
): Promise<void> {
  const encoder = new TextEncoder();
  let slice = '';
  for (const record of records) {
    slice += `${JSON.stringify(record)}\n`;
    if (slice.length < SLICE_LENGTH) continue;
    await write(encoder.encode(slice));
    await checkpoint();
    slice = '';
  }
  await write(encoder.encode(slice));
}

/** Parses every complete line of `file`. Throws a SyntaxError for a line that is not JSON. */
export async function readJsonLines(file: ByteSource, checkpoint: Checkpoint): Promise<unknown[]> {
  const decoder = new TextDecoder();
  const records: unknown[] = [];
  let incompleteLine = '';
  for (let offset = 0; offset < file.byteCount; offset += SLICE_LENGTH) {
    const lines = decoder.decode(await file.readRange(offset, SLICE_LENGTH), { stream: true }).split('\n');
    lines[0] = incompleteLine + lines[0];
    incompleteLine = lines[lines.length - 1];
    for (const line of lines.slice(0, -1)) records.push(JSON.parse(line));
    await checkpoint();
  }
  return records;
}
