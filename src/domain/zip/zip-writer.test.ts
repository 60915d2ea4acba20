import { strFromU8, strToU8, unzipSync } from 'fflate';
import { createMemoryByteSource } from '../byte-source';
import { openZipArchive } from './zip-reader';
import { ZipWriter } from './zip-writer';

async function writeArchive(partsByName: Record<string, string[]>): Promise<Uint8Array> {
  const output: Uint8Array[] = [];
  const writer = new ZipWriter(async (bytes) => void output.push(bytes), new Date(2027, 0, 9));
  for (const [name, parts] of Object.entries(partsByName)) {
    await writer.addEntry(name, async (write) => {
      for (const part of parts) await write(strToU8(part));
    });
  }
  await writer.finish();
  return new Uint8Array(Buffer.concat(output));
}

describe('ZipWriter', () => {
  it('writes an archive that another library reads', async () => {
    const files = unzipSync(await writeArchive({ 'a/草.txt': ['one ', 'two'], empty: [] }));

    expect(Object.entries(files).map(([name, bytes]) => [name, strFromU8(bytes)])).toEqual([
      ['a/草.txt', 'one two'],
      ['empty', ''],
    ]);
  });

  it('writes ZIP64 sizes, offsets and checksums that openZipArchive accepts', async () => {
    const archive = await openZipArchive(
      createMemoryByteSource(await writeArchive({ a: ['one'], b: ['two ', 'three'] })),
    );

    expect(strFromU8(await archive.readEntry(archive.entries[1]))).toBe('two three');
  });
});
