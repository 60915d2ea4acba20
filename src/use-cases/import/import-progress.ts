import type { Progress } from '../jobs/job';

export interface ImportProgress extends Progress {
  /** The counts are bytes of the file, PDF pages and bytes of EPUB markup respectively. */
  stage: 'copying' | 'reading-pdf' | 'reading-epub';
}
