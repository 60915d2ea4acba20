import type { ExternalFile } from '../../src/platform/external-files';
import type { ContractCase } from './contract';

/** The subject must be a file with this name and content. */
export const EXTERNAL_FILE_FIXTURE = { name: 'Notes é #1.pdf', bytes: Uint8Array.of(1, 2, 3, 4) };

export const EXTERNAL_FILE_CONTRACT: ContractCase<ExternalFile>[] = [
  {
    name: 'has its display name and size',
    run: (file) => [file.name, file.byteCount],
    expected: ['Notes é #1.pdf', 4],
  },
  {
    name: 'reads ranges in any order',
    run: async (file) => [[...(await file.readRange(2, 10))], [...(await file.readRange(0, 1))]],
    expected: [[3, 4], [1]],
  },
  {
    name: 'accepts a second release',
    run: (file) =>
      file
        .release()
        .then(file.release)
        .then(() => 'resolved'),
    expected: 'resolved',
  },
];
