import type { Progress } from '../jobs/job';

export interface ImportProgress extends Progress {
  /** The counts are bytes, PDF pages and EPUB spine files respectively. */
  stage: 'copying' | 'reading-pdf' | 'reading-epub';
}
