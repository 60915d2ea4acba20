import { Mutex } from 'async-mutex';
import { getSource } from '../../db/queries/records';
import type { Source } from '../../db/schema/sources';
import { hasErrorCode } from '../../domain/errors/app-error';
import { getErrorMessage } from '../../domain/errors/error-messages';
import { cleanLine } from '../../domain/text/clean-text';
import type { ExternalFile } from '../../platform/external-files';
import type { AppContext } from '../app-context';
import { saveExtraction } from '../extraction/save-extraction';
import { createCheckpoint, type JobOptions } from '../jobs/job';
import {
  getFailureState,
  getResultState,
  type ImportItem,
  type ImportItemState,
  type ImportQueueSnapshot,
} from './import-item';
import type { ImportProgress } from './import-progress';
import { importSource, type ImportResult } from './import-source';
import { releaseFile } from './release-file';
import { retryImport } from './retry-import';

type Activity = NonNullable<ImportQueueSnapshot['activity']>;
type ImportTask = (options: JobOptions<ImportProgress>) => Promise<ImportResult>;

/**
 * Imports and extracts a corpus's files one at a time, with the screen kept awake. A failure affects only its
 * own item. The queue owns the files that it is given, and releases each as soon as no job can need it.
 */
export class ImportQueue {
  private snapshot: ImportQueueSnapshot = { items: [], activity: null };
  private readonly listeners = new Set<() => void>();
  private readonly mutex = new Mutex();
  /** Lets the UI run between jobs that are each too short to yield. */
  private readonly checkpoint = createCheckpoint();
  private readonly jobActivities: Activity[] = [];
  /** By item id. They are kept for "Add anyway". */
  private readonly duplicateFiles = new Map<string, ExternalFile>();
  private abortController = new AbortController();
  private releaseWakeLock?: () => void;

  /** `onJobSettled` runs after each job, any of which may have changed the corpus. */
  constructor(
    private readonly context: AppContext,
    private readonly corpusId: string,
    private readonly onJobSettled: () => void,
  ) {}

  getSnapshot = (): ImportQueueSnapshot => this.snapshot;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** Resolves when every one of `files` has its result. */
  async importFiles(files: readonly ExternalFile[]): Promise<void> {
    await Promise.all(
      files.map((file) => this.importFile(this.addItem(file.name, { status: 'waiting' }), file, false)),
    );
  }

  /** Imports a file that was reported as a duplicate. Does nothing for any other item. */
  async addDuplicate(itemId: string): Promise<void> {
    const file = this.duplicateFiles.get(itemId);
    if (file === undefined) return;
    this.duplicateFiles.delete(itemId);
    this.setItemState(itemId, { status: 'waiting' });
    await this.importFile(itemId, file, true);
  }

  /** Reads a source whose status is `error` again. Does nothing while a job is running. */
  async retrySource(source: Source): Promise<void> {
    if (this.snapshot.activity !== null) return;
    const itemId = this.addItem(source.fileName, { status: 'waiting' });
    await this.runImport(itemId, (options) => retryImport(this.context, source.id, options));
  }

  /** Replaces the items by sources that were imported earlier, for `extractAll`. */
  showImportedSources(sources: readonly Source[]): void {
    this.clear();
    for (const source of sources) {
      this.addItem(source.fileName, { status: 'imported', sourceId: source.id, sectionCount: null });
    }
  }

  /** Saves Extraction with its defaults for each imported item that has no saved Extraction yet. */
  async extractAll({ excludeNoise }: { excludeNoise: boolean }): Promise<void> {
    await Promise.all(
      this.snapshot.items.map((item) =>
        this.runJob('extracting', (signal) => this.extractItem(item, excludeNoise, signal)),
      ),
    );
  }

  /** Cancels the running job and every waiting one. Finished items keep their results. */
  cancel(): void {
    this.abortController.abort();
    this.abortController = new AbortController();
  }

  /** Cancels every job and removes every item. */
  clear(): void {
    this.cancel();
    for (const file of this.duplicateFiles.values()) void releaseFile(file);
    this.duplicateFiles.clear();
    this.publish([]);
  }

  private async importFile(itemId: string, file: ExternalFile, allowDuplicate: boolean): Promise<void> {
    const input = { corpusId: this.corpusId, file, allowDuplicate };
    await this.runImport(itemId, (options) => importSource(this.context, input, options));
    const item = this.snapshot.items.find(({ id }) => id === itemId);
    if (item?.state.status === 'duplicate') this.duplicateFiles.set(itemId, file);
    else await releaseFile(file);
  }

  private runImport(itemId: string, task: ImportTask): Promise<void> {
    return this.runJob('importing', async (signal) => {
      const onProgress = (progress: ImportProgress): void => {
        // A cancelled read can still report its last step after the item has its result.
        if (!signal.aborted) this.setItemState(itemId, { status: 'importing', progress });
      };
      const state: ImportItemState = signal.aborted
        ? { status: 'cancelled' }
        : await task({ signal, onProgress }).then(getResultState, getFailureState);
      this.setItemState(itemId, state);
    });
  }

  private async extractItem(
    { id, state }: ImportItem,
    excludeNoise: boolean,
    signal: AbortSignal,
  ): Promise<void> {
    if (state.status !== 'imported' || signal.aborted) return;
    const { sourceId } = state;
    try {
      // The curator may have saved this source's Extraction since it was imported.
      if (getSource(this.context.database, sourceId).status !== 'extracted') return;
      this.setItemState(id, { status: 'extracting', sourceId });
      await saveExtraction(this.context, { sourceId, excludeNoise }, { signal });
      this.setItemState(id, state);
    } catch (error) {
      const message = getErrorMessage(error);
      this.setItemState(
        id,
        hasErrorCode(error, 'cancelled') ? state : { status: 'extraction-failed', sourceId, message },
      );
    }
  }

  private async runJob(activity: Activity, job: (signal: AbortSignal) => Promise<void>): Promise<void> {
    const { signal } = this.abortController;
    // One wake lock spans consecutive jobs.
    if (this.jobActivities.push(activity) === 1)
      this.releaseWakeLock = this.context.keepAwake.acquireWakeLock();
    this.publish();
    await this.mutex.runExclusive(async () => {
      await this.checkpoint();
      await job(signal);
      this.jobActivities.shift();
      if (this.jobActivities.length === 0) this.releaseWakeLock?.();
      this.onJobSettled();
      this.publish();
    });
  }

  private addItem(fileName: string, state: ImportItemState): string {
    const id = this.context.crypto.createUuid();
    this.publish([...this.snapshot.items, { id, fileName: cleanLine(fileName), state }]);
    return id;
  }

  private setItemState(itemId: string, state: ImportItemState): void {
    this.publish(this.snapshot.items.map((item) => (item.id === itemId ? { ...item, state } : item)));
  }

  private publish(items: readonly ImportItem[] = this.snapshot.items): void {
    this.snapshot = { items, activity: this.jobActivities[0] ?? null };
    for (const listener of this.listeners) listener();
  }
}
