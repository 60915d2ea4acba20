import type { Checkpoint } from '../../domain/checkpoint';
import { hasErrorCode } from '../../domain/errors/app-error';
import type { AppContext } from '../app-context';
import { createCheckpoint, type JobOptions } from '../jobs/job';
import { checkModel } from './check-model';
import { checkPdfEngine } from './check-pdf-engine';
import { checkSigning } from './check-signing';
import { checkDatabase, checkFileStore } from './check-storage';

/** In running order. */
export const DEVICE_CHECK_NAMES = ['database', 'files', 'signature', 'model', 'pdf'] as const;

export type DeviceCheckName = (typeof DEVICE_CHECK_NAMES)[number];

export interface DeviceCheckResult {
  name: DeviceCheckName;
  durationMs: number;
  /** Null if the check passed. */
  failure: { error: unknown } | null;
}

const CHECKS: Record<DeviceCheckName, (context: AppContext, checkpoint: Checkpoint) => Promise<void>> = {
  database: checkDatabase,
  files: checkFileStore,
  signature: checkSigning,
  model: checkModel,
  pdf: checkPdfEngine,
};

async function runCheck(
  context: AppContext,
  name: DeviceCheckName,
  checkpoint: Checkpoint,
): Promise<DeviceCheckResult> {
  const startTime = Date.now();
  try {
    await CHECKS[name](context, checkpoint);
    return { name, durationMs: Date.now() - startTime, failure: null };
  } catch (error) {
    if (hasErrorCode(error, 'cancelled')) throw error;
    return { name, durationMs: Date.now() - startTime, failure: { error } };
  }
}

/**
 * Runs known input through each real adapter and leaves nothing behind. A failed check does not stop the others.
 * `onProgress` receives the results so far.
 */
export async function runDeviceChecks(
  context: AppContext,
  { signal, onProgress }: JobOptions<DeviceCheckResult[]> = {},
): Promise<DeviceCheckResult[]> {
  const checkpoint = createCheckpoint(signal);
  const results: DeviceCheckResult[] = [];
  for (const name of DEVICE_CHECK_NAMES) {
    onProgress?.([...results]);
    await checkpoint();
    results.push(await runCheck(context, name, checkpoint));
  }
  return results;
}
