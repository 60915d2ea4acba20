import { execFileSync } from 'node:child_process';

export interface ParagraphScore {
  paragraphRecall: number;
  wordRecall: number;
}

/** Runs the reference scorer, which prints its score as JSON. */
export function scoreBundle(scorerPath: string, bundlePath: string, groundTruthPath: string): ParagraphScore {
  return JSON.parse(
    execFileSync(process.execPath, [scorerPath, bundlePath, groundTruthPath], { encoding: 'utf8' }),
  );
}
