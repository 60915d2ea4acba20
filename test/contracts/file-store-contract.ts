import type { FileStore } from '../../src/platform/file-store';
import type { ContractCase } from './contract';

const RESERVED_CHARACTER_PATH = "a/Café [1] ^ 100% #2 & it's 知識.corpus";

async function writeParts(store: FileStore, path: string, ...parts: number[][]): Promise<void> {
  const writer = await store.createWriter(path);
  for (const part of parts) await writer.write(Uint8Array.from(part));
  await writer.close();
}

async function readBytes(store: FileStore, path: string, offset = 0, length = 100): Promise<number[] | null> {
  const file = await store.openFile(path);
  return file && [...(await file.readRange(offset, length))];
}

async function listPaths(store: FileStore): Promise<string[]> {
  return (await store.listFiles()).map((file) => file.path).sort();
}

export const FILE_STORE_CONTRACT: ContractCase<FileStore>[] = [
  { name: 'opens a missing file as null', run: (store) => store.openFile('a/b'), expected: null },
  {
    name: 'opens a directory as null',
    run: (store) => writeParts(store, 'a/b', [1]).then(() => store.openFile('a')),
    expected: null,
  },
  {
    name: 'appends each write and creates parent directories',
    run: (store) => writeParts(store, 'a/b/c', [1, 2], [], [3]).then(() => readBytes(store, 'a/b/c')),
    expected: [1, 2, 3],
  },
  {
    name: 'writes only the viewed bytes, which the caller may then reuse',
    async run(store) {
      const buffer = Uint8Array.of(1, 2, 3, 4);
      const writer = await store.createWriter('a');
      await writer.write(buffer.subarray(1, 3));
      buffer.fill(0);
      await writer.close();
      return readBytes(store, 'a');
    },
    expected: [2, 3],
  },
  {
    name: 'truncates an existing file',
    async run(store) {
      await writeParts(store, 'a', [1, 2, 3]);
      await writeParts(store, 'a', [9]);
      return readBytes(store, 'a');
    },
    expected: [9],
  },
  {
    name: 'reads ranges inside, across and past the end',
    async run(store) {
      await writeParts(store, 'a', [1, 2, 3, 4]);
      return [
        await readBytes(store, 'a', 1, 2),
        await readBytes(store, 'a', 3, 5),
        await readBytes(store, 'a', 4, 5),
      ];
    },
    expected: [[2, 3], [4], []],
  },
  {
    name: 'reads a range as base64',
    async run(store) {
      await writeParts(store, 'a', [0, 251, 255, 254, 1]);
      return (await store.openFile('a'))?.readRangeBase64(1, 100);
    },
    expected: '+//+AQ==',
  },
  {
    name: 'moves a file into a new directory',
    async run(store) {
      await writeParts(store, 'a', [1]);
      await store.moveFile('a', 'b/c/d');
      return listPaths(store);
    },
    expected: ['b/c/d'],
  },
  {
    name: 'replaces the target of a move',
    async run(store) {
      await writeParts(store, 'a', [1]);
      await writeParts(store, 'b', [2, 2]);
      await store.moveFile('a', 'b');
      return readBytes(store, 'b');
    },
    expected: [1],
  },
  {
    name: 'deletes a directory with its contents, but no sibling with the same prefix',
    async run(store) {
      for (const path of ['a/b', 'a/c/d', 'ab/e']) await writeParts(store, path, [1]);
      await store.deletePath('a');
      return listPaths(store);
    },
    expected: ['ab/e'],
  },
  {
    name: 'deletes a file',
    run: (store) =>
      writeParts(store, 'a/b', [1])
        .then(() => store.deletePath('a/b'))
        .then(() => listPaths(store)),
    expected: [],
  },
  {
    name: 'accepts deleting a missing path',
    run: (store) => store.deletePath('a/b').then(() => 'resolved'),
    expected: 'resolved',
  },
  {
    name: 'lists a file under its exact name, with its size',
    run: (store) => writeParts(store, RESERVED_CHARACTER_PATH, [1, 2]).then(() => store.listFiles()),
    expected: [{ path: RESERVED_CHARACTER_PATH, byteCount: 2 }],
  },
  { name: 'reports free space', run: async (store) => (await store.getFreeByteCount()) > 0, expected: true },
];
