import { AppError } from '../src/domain/errors/app-error';
import { getErrorMessage } from '../src/domain/errors/error-messages';
import { runBuildCommand } from './cli/build-command';
import { runRankCommand } from './cli/rank-command';
import { withTemporaryContext } from './cli/temporary-context';
import { UsageError } from './cli/usage-error';
import { runVerifyCommand } from './cli/verify-command';

const USAGE = `Usage:
  npm run -s cli -- build --output OUT.corpus FILE...
  npm run -s cli -- verify FILE.corpus
  npm run -s cli -- rank --mode semantic|hybrid DATASET_DIRECTORY`;

const COMMANDS = new Map([
  ['build', runBuildCommand],
  ['verify', runVerifyCommand],
  ['rank', runRankCommand],
]);

async function runCli([commandName = '', ...args]: string[]): Promise<void> {
  const runCommand = COMMANDS.get(commandName);
  if (runCommand === undefined) throw new UsageError(`Unknown command "${commandName}"`);
  await withTemporaryContext((context) => runCommand(context, args));
}

function isParseArgsError(error: unknown): error is Error {
  return error instanceof Error && 'code' in error && String(error.code).startsWith('ERR_PARSE_ARGS');
}

function reportError(error: unknown): void {
  process.exitCode = 1;
  if (error instanceof AppError) console.error(getErrorMessage(error));
  else if (error instanceof UsageError || isParseArgsError(error))
    console.error(`${error.message}\n\n${USAGE}`);
  else console.error(error);
}

runCli(process.argv.slice(2)).catch(reportError);
