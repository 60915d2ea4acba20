import { createCrc32Hasher } from './crc32';
import {
  CENTRAL_HEADER,
  END_RECORD,
  LOCAL_HEADER,
  METHOD_STORED,
  ZIP64_END_RECORD,
  ZIP64_EXTRA_FIELD_ID,
  ZIP64_LOCATOR,
  ZIP64_MARKER,
} from './zip-format';
import type { ByteConsumer } from './zip-reader';

const ZIP64_VERSION = 45;
// The checksum and sizes follow the content, and names are UTF-8.
const FLAGS = 0x0808;
const DATA_DESCRIPTOR_SIGNATURE = 0x08074b50;

type Field = readonly [byteCount: 2 | 4 | 8, value: number];

function encodeFields(...fields: Field[]): number[] {
  return fields.flatMap(([byteCount, value]) =>
    Array.from({ length: byteCount }, (_byte, index) => Math.floor(value / 256 ** index) % 256),
  );
}

function encodeZip64Field(...values: number[]): number[] {
  return encodeFields(
    [2, ZIP64_EXTRA_FIELD_ID],
    [2, 8 * values.length],
    ...values.map((value): Field => [8, value]),
  );
}

function encodeDosTime(time: Date): number[] {
  return encodeFields(
    [2, (time.getHours() << 11) | (time.getMinutes() << 5) | (time.getSeconds() >> 1)],
    [2, (Math.max(time.getFullYear() - 1980, 0) << 9) | ((time.getMonth() + 1) << 5) | time.getDate()],
  );
}

/**
 * Streams a ZIP archive without compression. fflate's writer stops at 4 GiB; this one uses the ZIP64 records for
 * every archive, so that small ones test the same code as large ones.
 */
export class ZipWriter {
  private offset = 0;
  private readonly centralHeaders: Uint8Array[] = [];

  constructor(
    private readonly write: ByteConsumer,
    private readonly modificationTime: Date,
  ) {}

  /** Calls must not overlap. */
  async addEntry(name: string, writeContent: (write: ByteConsumer) => Promise<void>): Promise<void> {
    const nameBytes = Array.from(new TextEncoder().encode(name));
    const headerOffset = this.offset;
    const emptyZip64Field = encodeZip64Field(0, 0);
    await this.writeBytes(
      Uint8Array.from([
        ...encodeFields([4, LOCAL_HEADER.signature]),
        ...this.encodeEntryFields(0, nameBytes, emptyZip64Field.length),
        ...nameBytes,
        ...emptyZip64Field,
      ]),
    );

    const contentOffset = this.offset;
    const hasher = createCrc32Hasher();
    await writeContent((bytes) => {
      hasher.update(bytes);
      return this.writeBytes(bytes);
    });
    const crc32 = hasher.digest();
    const byteCount = this.offset - contentOffset;
    await this.writeBytes(
      Uint8Array.from(
        encodeFields([4, DATA_DESCRIPTOR_SIGNATURE], [4, crc32], [8, byteCount], [8, byteCount]),
      ),
    );

    const zip64Field = encodeZip64Field(byteCount, byteCount, headerOffset);
    this.centralHeaders.push(
      Uint8Array.from([
        ...encodeFields([4, CENTRAL_HEADER.signature], [2, ZIP64_VERSION]),
        ...this.encodeEntryFields(crc32, nameBytes, zip64Field.length),
        // The comment's length, the disk number, two kinds of file attributes, and the header's offset.
        ...encodeFields([2, 0], [2, 0], [2, 0], [4, 0], [4, ZIP64_MARKER]),
        ...nameBytes,
        ...zip64Field,
      ]),
    );
  }

  /** Writes the central directory. */
  async finish(): Promise<void> {
    const directoryOffset = this.offset;
    for (const header of this.centralHeaders) await this.writeBytes(header);
    const entryCount = this.centralHeaders.length;
    const remainingRecordByteCount = ZIP64_END_RECORD.byteCount - 12;
    // The zeros are disk numbers and the length of the archive's comment.
    await this.writeBytes(
      Uint8Array.from([
        ...encodeFields(
          [4, ZIP64_END_RECORD.signature],
          [8, remainingRecordByteCount],
          [2, ZIP64_VERSION],
          [2, ZIP64_VERSION],
        ),
        ...encodeFields([4, 0], [4, 0], [8, entryCount], [8, entryCount]),
        ...encodeFields([8, this.offset - directoryOffset], [8, directoryOffset]),
        ...encodeFields([4, ZIP64_LOCATOR.signature], [4, 0], [8, this.offset], [4, 1]),
        ...encodeFields([4, END_RECORD.signature], [2, 0], [2, 0], [2, 0xffff], [2, 0xffff]),
        ...encodeFields([4, ZIP64_MARKER], [4, ZIP64_MARKER], [2, 0]),
      ]),
    );
  }

  /** Encodes the fields that the local and the central header share. */
  private encodeEntryFields(crc32: number, nameBytes: number[], extraByteCount: number): number[] {
    return [
      ...encodeFields([2, ZIP64_VERSION], [2, FLAGS], [2, METHOD_STORED]),
      ...encodeDosTime(this.modificationTime),
      ...encodeFields([4, crc32], [4, ZIP64_MARKER], [4, ZIP64_MARKER]),
      ...encodeFields([2, nameBytes.length], [2, extraByteCount]),
    ];
  }

  private writeBytes(bytes: Uint8Array): Promise<void> {
    this.offset += bytes.length;
    return this.write(bytes);
  }
}
