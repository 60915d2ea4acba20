import type { ByteSource } from '../byte-source';
import { AppError } from '../errors/app-error';
import {
  CENTRAL_HEADER,
  END_RECORD,
  ZIP64_END_RECORD,
  ZIP64_EXTRA_FIELD_ID,
  ZIP64_LOCATOR,
  ZIP64_MARKER,
  type ZipEntry,
} from './zip-format';

const MAX_COMMENT_BYTE_COUNT = 0xffff;
// The directory is held in memory. This allows for more than 100,000 entries.
const MAX_DIRECTORY_BYTE_COUNT = 16 * 1024 * 1024;
const FLAG_ENCRYPTED = 1;

interface DirectoryLocation {
  offset: number;
  byteCount: number;
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

/** Reads the fixed part of the record at `offset`. Throws `zip-damaged` if another record or none is there. */
export async function readRecord(
  source: ByteSource,
  offset: number,
  { signature, byteCount }: { signature: number; byteCount: number },
): Promise<DataView> {
  if (offset + byteCount <= source.byteCount) {
    const view = createView(await source.readRange(offset, byteCount));
    if (view.byteLength === byteCount && view.getUint32(0, true) === signature) return view;
  }
  throw new AppError('zip-damaged', `No record with signature 0x${signature.toString(16)} at ${offset}`);
}

async function findDirectory(source: ByteSource): Promise<DirectoryLocation> {
  const tailByteCount = Math.min(
    source.byteCount,
    ZIP64_LOCATOR.byteCount + END_RECORD.byteCount + MAX_COMMENT_BYTE_COUNT,
  );
  const tail = createView(await source.readRange(source.byteCount - tailByteCount, tailByteCount));
  let endOffset = tail.byteLength - END_RECORD.byteCount;
  while (endOffset >= 0 && tail.getUint32(endOffset, true) !== END_RECORD.signature) endOffset--;
  if (endOffset < 0) throw new AppError('zip-damaged', 'The end of central directory record is missing');

  const locatorOffset = endOffset - ZIP64_LOCATOR.byteCount;
  if (locatorOffset >= 0 && tail.getUint32(locatorOffset, true) === ZIP64_LOCATOR.signature) {
    const record = await readRecord(source, getUint64(tail, locatorOffset + 8), ZIP64_END_RECORD);
    return { byteCount: getUint64(record, 40), offset: getUint64(record, 48) };
  }
  return { byteCount: tail.getUint32(endOffset + 12, true), offset: tail.getUint32(endOffset + 16, true) };
}

function findZip64Field(extraFields: Uint8Array): DataView {
  const view = createView(extraFields);
  for (let offset = 0; offset + 4 <= view.byteLength;) {
    const fieldEnd = offset + 4 + view.getUint16(offset + 2, true);
    if (view.getUint16(offset, true) === ZIP64_EXTRA_FIELD_ID) {
      return createView(extraFields.subarray(offset + 4, fieldEnd));
    }
    offset = fieldEnd;
  }
  throw new AppError('zip-damaged', 'An entry refers to a ZIP64 extra field that it lacks');
}

/** Replaces each marker in `values` by the next value of the ZIP64 field, which omits the others. */
function resolveZip64Values(values: number[], extraFields: Uint8Array): number[] {
  if (!values.includes(ZIP64_MARKER)) return values;
  const field = findZip64Field(extraFields);
  let nextOffset = 0;
  return values.map((value) => {
    if (value !== ZIP64_MARKER) return value;
    nextOffset += 8;
    if (nextOffset > field.byteLength) throw new AppError('zip-damaged', 'A ZIP64 extra field is too short');
    return getUint64(field, nextOffset - 8);
  });
}

function parseDirectory(directory: Uint8Array): ZipEntry[] {
  const view = createView(directory);
  const decoder = new TextDecoder();
  const entries: ZipEntry[] = [];
  for (let offset = 0; offset < directory.length;) {
    const nameStart = offset + CENTRAL_HEADER.byteCount;
    if (nameStart > directory.length || view.getUint32(offset, true) !== CENTRAL_HEADER.signature) {
      throw new AppError('zip-damaged', `The central directory has no header at offset ${offset}`);
    }
    const nameEnd = nameStart + view.getUint16(offset + 28, true);
    const extraFieldsEnd = nameEnd + view.getUint16(offset + 30, true);
    const [byteCount, compressedByteCount, localHeaderOffset] = resolveZip64Values(
      [
        view.getUint32(offset + 24, true),
        view.getUint32(offset + 20, true),
        view.getUint32(offset + 42, true),
      ],
      directory.subarray(nameEnd, extraFieldsEnd),
    );
    entries.push({
      name: decoder.decode(directory.subarray(nameStart, nameEnd)),
      byteCount,
      compressedByteCount,
      compressionMethod: view.getUint16(offset + 10, true),
      crc32: view.getUint32(offset + 16, true),
      isEncrypted: (view.getUint16(offset + 8, true) & FLAG_ENCRYPTED) !== 0,
      localHeaderOffset,
    });
    offset = extraFieldsEnd + view.getUint16(offset + 32, true);
  }
  return entries;
}

export async function readCentralDirectory(source: ByteSource): Promise<ZipEntry[]> {
  const { offset, byteCount } = await findDirectory(source);
  if (byteCount > MAX_DIRECTORY_BYTE_COUNT || offset + byteCount > source.byteCount) {
    throw new AppError(
      'zip-damaged',
      `A central directory of ${byteCount} bytes at ${offset} is out of range`,
    );
  }
  return parseDirectory(await source.readRange(offset, byteCount));
}
