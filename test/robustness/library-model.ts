import { strFromU8, unzipSync } from 'fflate';
import type { BackupManifest } from '../../src/domain/backup/backup-schema';
import type { LibraryRows } from './library-rows';

export interface CorpusModel {
  sourceIds: Set<string>;
  /** The SHA-256 of version n is at index n - 1. */
  exportHashes: string[];
}

/** What the library must hold, by corpus id, judging only by the actions that have reported success. */
export type LibraryModel = Map<string, CorpusModel>;

export function readLibraryModel({ corpora, sources, exports }: LibraryRows): LibraryModel {
  return new Map(
    corpora.map(({ id }) => [
      id,
      {
        sourceIds: new Set(sources.filter((row) => row.corpusId === id).map((row) => row.id)),
        exportHashes: exports.filter((row) => row.corpusId === id).map((row) => row.sha256),
      },
    ]),
  );
}

export function readBackupModel(backup: Uint8Array): CorpusModel {
  const { sources, exports }: BackupManifest = JSON.parse(strFromU8(unzipSync(backup)['manifest.json']));
  return {
    sourceIds: new Set(sources.map(({ id }) => id)),
    exportHashes: exports.map(({ sha256 }) => sha256),
  };
}
