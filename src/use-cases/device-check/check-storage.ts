import { areForeignKeysEnforced, probeFullTextSearch } from '../../db/queries/device-check';
import type { AppContext } from '../app-context';
import { TEMPORARY_DIRECTORY } from '../files/storage-paths';
import { writeTemporaryFile } from '../files/temporary-file';
import { assertEqual } from './assert-check';

// A view that does not start at the beginning of its buffer, which a native bridge can get wrong.
const BYTES = Uint8Array.of(9, 0, 127, 255, 9).subarray(1, 4);
const TEXT = 'naïve 知識 📚 search';

export async function checkDatabase({ database }: AppContext): Promise<void> {
  const rows = probeFullTextSearch(database, { text: TEXT, bytes: BYTES }, 'search');
  assertEqual(
    'The matching rows',
    rows.map((row) => [row.text, [...row.bytes]]),
    [[TEXT, [...BYTES]]],
  );
  assertEqual('PRAGMA foreign_keys', areForeignKeysEnforced(database), true);
}

export async function checkFileStore(context: AppContext): Promise<void> {
  const { fileStore } = context;
  const directory = `${TEMPORARY_DIRECTORY}/${context.crypto.createUuid()}`;
  // Characters that a corpus title can put in a file name, and that a file URI must escape.
  const path = `${directory}/Café [1] 100% #2.bin`;
  const temporaryPath = await writeTemporaryFile(context, async (write) => {
    await write(BYTES);
    await write(BYTES);
  });
  try {
    await fileStore.moveFile(temporaryPath, path);
    const file = await fileStore.openFile(path);
    if (!file) throw new Error(`No file exists at path "${path}" after moving it`);
    assertEqual('byteCount', file.byteCount, 6);
    assertEqual('The range at offset 2', [...(await file.readRange(2, 10))], [255, 0, 127, 255]);
  } finally {
    await fileStore.deletePath(directory);
  }
  assertEqual('The deleted file', await fileStore.openFile(path), null);
}
