import type { Source } from '../../db/schema/sources';
import { hasErrorCode } from '../../domain/errors/app-error';
import { getErrorMessage } from '../../domain/errors/error-messages';
import type { ImportProgress } from './import-progress';
import type { ImportResult } from './import-source';

export type ImportItemState =
  | { status: 'waiting' }
  | { status: 'importing'; progress: ImportProgress }
  | { status: 'imported'; sourceId: string; sectionCount: number | null }
  | { status: 'duplicate'; existingSource: Source }
  | { status: 'failed'; message: string }
  | { status: 'cancelled' }
  | { status: 'extracting'; sourceId: string }
  | { status: 'extraction-failed'; sourceId: string; message: string };

/** One file of an `ImportQueue`. */
export interface ImportItem {
  id: string;
  fileName: string;
  state: ImportItemState;
}

export interface ImportQueueSnapshot {
  items: readonly ImportItem[];
  /** Null when no job is running or waiting. */
  activity: 'importing' | 'extracting' | null;
}

export function getResultState(result: ImportResult): ImportItemState {
  return result.outcome === 'imported'
    ? { status: 'imported', sourceId: result.source.id, sectionCount: result.sectionCount }
    : { status: 'duplicate', existingSource: result.existingSource };
}

export function getFailureState(error: unknown): ImportItemState {
  return hasErrorCode(error, 'cancelled')
    ? { status: 'cancelled' }
    : { status: 'failed', message: getErrorMessage(error) };
}
