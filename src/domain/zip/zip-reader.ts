import { Inflate, inflateSync } from 'fflate';
import type { ByteSource } from '../byte-source';
import type { Checkpoint } from '../checkpoint';
import { AppError } from '../errors/app-error';
import { readCentralDirectory, readRecord } from './central-directory';
import { createCrc32Hasher } from './crc32';
import { LOCAL_HEADER, METHOD_DEFLATED, METHOD_STORED, type ZipEntry } from './zip-format';

const READ_BYTE_COUNT = 1024 * 1024;
// Deflate expands at most 1,032 times, so one step allocates at most 17 MB, whatever the entry declares.
const INFLATE_STEP_BYTE_COUNT = 16 * 1024;
// A valid stream yields output at least once for each stored block of 64 KiB. fflate buffers any other input.
const MAX_STEP_COUNT_WITHOUT_OUTPUT = 8;
// An entry within both sizes is inflated in one step.
const SMALL_ENTRY = { compressedByteCount: 32 * 1024, byteCount: 128 * 1024 };
// Small enough to parse within one time slice on a phone.
const OUTPUT_BYTE_COUNT = 32 * 1024;

export type ByteConsumer = (bytes: Uint8Array) => Promise<void>;

/** Every failure that the archive's content causes is a `zip-damaged` error. */
export interface ZipArchive {
  readonly entries: readonly ZipEntry[];
  /** Passes the content to `consumeBytes` in parts of at most 32 KiB, then checks its size and CRC-32. */
  streamEntry(entry: ZipEntry, consumeBytes: ByteConsumer): Promise<void>;
  /** Allocates `entry.byteCount` bytes, so the caller checks that value first. */
  readEntry(entry: ZipEntry, checkpoint?: Checkpoint): Promise<Uint8Array>;
}

function createEntryError(entry: ZipEntry, problem: string, cause?: unknown): AppError {
  return new AppError('zip-damaged', `Entry "${entry.name}" ${problem}`, { cause });
}

async function streamRawContent(source: ByteSource, entry: ZipEntry, consume: ByteConsumer): Promise<void> {
  const header = await readRecord(source, entry.localHeaderOffset, LOCAL_HEADER);
  const nameAndExtraByteCount = header.getUint16(26, true) + header.getUint16(28, true);
  const start = entry.localHeaderOffset + LOCAL_HEADER.byteCount + nameAndExtraByteCount;
  const end = start + entry.compressedByteCount;
  if (end > source.byteCount) throw createEntryError(entry, `ends at ${end}, past the end of the archive`);
  for (let offset = start; offset < end; offset += READ_BYTE_COUNT) {
    await consume(await source.readRange(offset, Math.min(READ_BYTE_COUNT, end - offset)));
  }
}

/** Inflates into a buffer of the declared size, which avoids the streaming inflater's reallocations. */
function inflateWholeEntry(entry: ZipEntry, compressedBytes: Uint8Array): Uint8Array {
  try {
    // The spare byte reveals content beyond the declared size.
    return inflateSync(compressedBytes, { out: new Uint8Array(entry.byteCount + 1) });
  } catch (error) {
    throw createEntryError(entry, 'is not a valid deflate stream', error);
  }
}

function createInflater(entry: ZipEntry, consume: ByteConsumer): ByteConsumer {
  if (
    entry.compressedByteCount <= SMALL_ENTRY.compressedByteCount &&
    entry.byteCount <= SMALL_ENTRY.byteCount
  ) {
    return (compressedBytes) => consume(inflateWholeEntry(entry, compressedBytes));
  }
  let output: Uint8Array = new Uint8Array(0);
  const stream = new Inflate((bytes) => (output = bytes));
  let remainingByteCount = entry.compressedByteCount;
  let stepCountWithoutOutput = 0;
  return async (compressedBytes) => {
    for (let offset = 0; offset < compressedBytes.length; offset += INFLATE_STEP_BYTE_COUNT) {
      const input = compressedBytes.subarray(offset, offset + INFLATE_STEP_BYTE_COUNT);
      remainingByteCount -= input.length;
      try {
        stream.push(input, remainingByteCount === 0);
      } catch (error) {
        throw createEntryError(entry, 'is not a valid deflate stream', error);
      }
      stepCountWithoutOutput = output.length === 0 ? stepCountWithoutOutput + 1 : 0;
      if (stepCountWithoutOutput > MAX_STEP_COUNT_WITHOUT_OUTPUT) {
        throw createEntryError(entry, 'has data after the end of its deflate stream');
      }
      await consume(output);
    }
  };
}

async function streamEntry(source: ByteSource, entry: ZipEntry, consumeBytes: ByteConsumer): Promise<void> {
  const { compressionMethod } = entry;
  if (entry.isEncrypted) throw createEntryError(entry, 'is encrypted');
  if (compressionMethod !== METHOD_STORED && compressionMethod !== METHOD_DEFLATED) {
    throw createEntryError(entry, `uses the unsupported compression method ${compressionMethod}`);
  }

  const hasher = createCrc32Hasher();
  let byteCount = 0;
  const consumeContent: ByteConsumer = async (bytes) => {
    byteCount += bytes.length;
    if (byteCount > entry.byteCount) throw createEntryError(entry, `exceeds its ${entry.byteCount} bytes`);
    for (let offset = 0; offset < bytes.length; offset += OUTPUT_BYTE_COUNT) {
      const part = bytes.subarray(offset, offset + OUTPUT_BYTE_COUNT);
      hasher.update(part);
      await consumeBytes(part);
    }
  };
  const isDeflated = compressionMethod === METHOD_DEFLATED;
  await streamRawContent(source, entry, isDeflated ? createInflater(entry, consumeContent) : consumeContent);

  if (byteCount < entry.byteCount)
    throw createEntryError(entry, `has ${byteCount} of ${entry.byteCount} bytes`);
  if (hasher.digest() !== entry.crc32) throw createEntryError(entry, 'does not match its CRC-32');
}

async function readEntry(source: ByteSource, entry: ZipEntry, checkpoint?: Checkpoint): Promise<Uint8Array> {
  const content = new Uint8Array(entry.byteCount);
  let offset = 0;
  await streamEntry(source, entry, async (bytes) => {
    content.set(bytes, offset);
    offset += bytes.length;
    await checkpoint?.();
  });
  return content;
}

/** Reads only the central directory. Entries are read from `source` on demand, in ranges. */
export async function openZipArchive(source: ByteSource): Promise<ZipArchive> {
  return {
    entries: await readCentralDirectory(source),
    streamEntry: (entry, consumeBytes) => streamEntry(source, entry, consumeBytes),
    readEntry: (entry, checkpoint) => readEntry(source, entry, checkpoint),
  };
}
