import { Mutex } from 'async-mutex';
import type { WeightedMatrix } from '../../domain/search/chunk-matrix';

export interface SearchCacheEntry extends WeightedMatrix {
  corpusId: string;
  /** The corpus revision that `weighting` was read at. */
  revision: number;
}

/** Keeps the matrix of the most recently searched corpus in memory. It holds no text. */
export class SearchCache {
  /** Serializes loads, so that overlapping searches share one matrix. */
  readonly loadMutex = new Mutex();
  entry: SearchCacheEntry | null = null;

  /** Call when storing an embedding, and after deleting a source or a corpus. */
  clear(): void {
    this.entry = null;
  }
}
