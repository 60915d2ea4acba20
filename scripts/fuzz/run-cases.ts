import { AppError } from '../../src/domain/errors/app-error';
import { createBackupTarget } from './backup-target';
import { createBundleTarget } from './bundle-target';
import { createEpubTarget } from './epub-target';
import type { FuzzTarget } from './fuzz-target';
import { createPdfLayoutTarget } from './pdf-layout-target';
import { createPdfTarget } from './pdf-target';
import { Random } from './random';

export const FUZZ_TARGETS: Record<string, () => Promise<FuzzTarget>> = {
  epub: createEpubTarget,
  pdf: createPdfTarget,
  'pdf-layout': createPdfLayoutTarget,
  bundle: createBundleTarget,
  backup: createBackupTarget,
};

export interface FuzzReport {
  /** By `accepted` or the code of an `AppError`. */
  outcomeCounts: Record<string, number>;
  /** Untyped errors and failed assertions. */
  failures: { seed: number; error: unknown }[];
}

interface FuzzOptions {
  firstSeed: number;
  caseCount: number;
  onCaseStart?: (seed: number) => void;
}

/** Runs one case for each of `caseCount` consecutive seeds. */
export async function runCases(
  targetName: string,
  { firstSeed, caseCount, onCaseStart }: FuzzOptions,
): Promise<FuzzReport> {
  const runCase = await FUZZ_TARGETS[targetName]();
  const report: FuzzReport = { outcomeCounts: {}, failures: [] };
  for (let seed = firstSeed; seed < firstSeed + caseCount; seed++) {
    onCaseStart?.(seed);
    let outcome = 'accepted';
    try {
      await runCase(new Random(seed));
    } catch (error) {
      if (!(error instanceof AppError)) report.failures.push({ seed, error });
      outcome = error instanceof AppError ? error.code : 'failed';
    }
    report.outcomeCounts[outcome] = (report.outcomeCounts[outcome] ?? 0) + 1;
  }
  return report;
}
