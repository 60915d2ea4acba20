import { parseArgs } from 'node:util';
import { AppError } from '../../src/domain/errors/app-error';
import type { AppContext } from '../../src/use-cases/app-context';
import { openBundle } from '../../src/use-cases/verify/open-bundle';
import { openExternalFile } from '../node-adapters/node-file';
import { resolveArgumentPath } from './argument-path';
import { UsageError } from './usage-error';

/** Prints one JSON line for a valid bundle. For an invalid one, stderr names the field before the reason. */
export async function runVerifyCommand(context: AppContext, args: string[]): Promise<void> {
  const { positionals } = parseArgs({ args, allowPositionals: true });
  if (positionals.length !== 1) throw new UsageError('verify takes exactly one FILE.corpus');
  try {
    const file = openExternalFile(resolveArgumentPath(positionals[0]));
    const { corpus, sources, chunkCount, fingerprint } = await openBundle(context, file);
    const { title, version } = corpus;
    console.log(JSON.stringify({ title, version, sourceCount: sources.length, chunkCount, fingerprint }));
  } catch (error) {
    if (error instanceof AppError) console.error(error.message);
    throw error;
  }
}
