import { listExports } from '../../db/queries/export-rows';
import { getCorpus } from '../../db/queries/records';
import type { CorpusExport } from '../../db/schema/exports';
import type { AppContext } from '../app-context';

export interface HistoryEntry extends CorpusExport {
  /** The newest recorded version below this one. After a restore, versions between them can be absent. */
  previousVersion: number | null;
  isKeyChanged: boolean;
}

/** Newest first. */
export function getHistory({ database }: AppContext, corpusId: string): HistoryEntry[] {
  getCorpus(database, corpusId);
  const rows = listExports(database, corpusId);
  return rows.map((row, index) => {
    const previous = rows.at(index + 1);
    return {
      ...row,
      previousVersion: previous?.version ?? null,
      isKeyChanged: previous !== undefined && previous.keyFingerprint !== row.keyFingerprint,
    };
  });
}
