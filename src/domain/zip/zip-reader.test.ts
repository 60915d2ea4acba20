import { strFromU8, strToU8, zipSync } from 'fflate';
import { createProse } from '../../../test/fixtures/text-fixture';
import { createMemoryByteSource } from '../byte-source';
import { openZipArchive } from './zip-reader';

const CENTRAL_FIELD_OFFSETS = {
  method: 10,
  crc32: 16,
  compressedByteCount: 20,
  byteCount: 24,
  headerOffset: 42,
};
const SMALL_TEXT = createProse(100);
const LARGE_TEXT = createProse(300_000);

function createArchive(text: string, level: 0 | 6 = 6): Uint8Array {
  return zipSync({ 'é.txt': [strToU8(text), { level }] });
}

function setCentralField(
  archive: Uint8Array,
  field: keyof typeof CENTRAL_FIELD_OFFSETS,
  value: number,
): Uint8Array {
  const bytes = Buffer.from(archive);
  bytes.writeUInt32LE(value, bytes.lastIndexOf('PK\x01\x02') + CENTRAL_FIELD_OFFSETS[field]);
  return bytes;
}

async function readFirstEntry(bytes: Uint8Array): Promise<string> {
  const archive = await openZipArchive(createMemoryByteSource(bytes));
  return strFromU8(await archive.readEntry(archive.entries[0]));
}

describe('openZipArchive', () => {
  it.each([
    ['an empty', '', 6],
    ['a stored', SMALL_TEXT, 0],
    ['a small deflated', SMALL_TEXT, 6],
    ['a large deflated', LARGE_TEXT, 6],
  ] as const)('reads %s entry', async (_name, text, level) => {
    expect(await readFirstEntry(createArchive(text, level))).toBe(text);
  });

  it('decodes entry names as UTF-8', async () => {
    const archive = await openZipArchive(createMemoryByteSource(createArchive(SMALL_TEXT)));

    expect(archive.entries.map((entry) => entry.name)).toEqual(['é.txt']);
  });

  it('reads a large entry in ranges of at most 1 MiB', async () => {
    const source = createMemoryByteSource(createArchive(LARGE_TEXT, 0));
    const readRange = jest.spyOn(source, 'readRange');
    const archive = await openZipArchive(source);

    await archive.streamEntry(archive.entries[0], async () => {});

    expect(Math.max(...readRange.mock.calls.map(([, length]) => length))).toBe(1024 * 1024);
  });

  it.each([
    ['crc32', 1],
    ['byteCount', 10],
    ['byteCount', 10_000],
    ['compressedByteCount', 10],
    ['compressedByteCount', 1_000_000],
    ['headerOffset', 3],
    ['headerOffset', 0xffffffff],
    ['method', 14],
  ] as const)('rejects an entry whose %s is changed to %d', async (field, value) => {
    const bytes = setCentralField(createArchive(SMALL_TEXT), field, value);

    await expect(readFirstEntry(bytes)).rejects.toMatchObject({ code: 'zip-damaged' });
  });

  it.each([0, 3, 100, -1])('rejects an archive that is cut at byte %d', async (end) => {
    await expect(readFirstEntry(createArchive(SMALL_TEXT).slice(0, end))).rejects.toMatchObject({
      code: 'zip-damaged',
    });
  });

  it('passes on nothing from a bomb that declares a small size', async () => {
    const bomb = setCentralField(createArchive(' '.repeat(20_000_000)), 'byteCount', 1000);
    const archive = await openZipArchive(createMemoryByteSource(bomb));
    const consumeBytes = jest.fn(async () => {});

    await expect(archive.streamEntry(archive.entries[0], consumeBytes)).rejects.toMatchObject({
      code: 'zip-damaged',
    });
    expect(consumeBytes).not.toHaveBeenCalled();
  });
});
