import { hasErrorCode } from '../../domain/errors/app-error';
import { getErrorMessage } from '../../domain/errors/error-messages';
import { formatCount } from '../../ui/format';
import type { EmbeddingProgress } from '../../use-cases/embedding/embed-corpus';
import type { Job } from '../shared/use-job';
import { formatTimeLeft } from './format-time-left';

export type EmbeddingJob = Job<void, void, EmbeddingProgress>;

export interface EmbeddingDescription {
  phase: 'idle' | 'running' | 'paused' | 'cancelled' | 'failed' | 'finished';
  title: string;
  message: string;
}

function describeFailure(error: Error): EmbeddingDescription {
  if (hasErrorCode(error, 'embedding-unavailable')) {
    const message = 'Your chunks stay pending. Close other apps to free memory, then try again.';
    return { phase: 'failed', title: getErrorMessage(error), message };
  }
  if (hasErrorCode(error, 'not-enough-space')) {
    const message = 'Finished chunks were kept. Free some storage on this phone, then try again.';
    return { phase: 'failed', title: getErrorMessage(error), message };
  }
  return { phase: 'failed', title: 'Embedding stopped', message: getErrorMessage(error) };
}

export function describeEmbedding(job: EmbeddingJob, unembeddedCount: number): EmbeddingDescription {
  if (job.isRunning && job.progress?.isPaused) {
    return { phase: 'paused', title: 'Embedding paused', message: 'It resumes when you return to the app.' };
  }
  if (job.isRunning) {
    const message = job.progress ? formatTimeLeft(job.progress) : '';
    return { phase: 'running', title: 'Embedding on this phone', message };
  }
  if (unembeddedCount === 0) {
    return {
      phase: 'finished',
      title: 'Everything is embedded',
      message: 'Ready to search and export.',
    };
  }
  if (job.error) return describeFailure(job.error);
  if (job.isCancelled) {
    return { phase: 'cancelled', title: 'Embedding cancelled', message: 'Finished chunks were kept.' };
  }
  return {
    phase: 'idle',
    title: `${formatCount(unembeddedCount, 'chunk')} to embed`,
    message: 'Embedding lets readers search by meaning. Nothing leaves this phone.',
  };
}
