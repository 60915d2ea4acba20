import { parseArgs } from 'node:util';
import { FUZZ_TARGETS, runCases } from './fuzz/run-cases';
import { Watchdog } from './fuzz/watchdog';

const USAGE = `Usage: npm run fuzz -- [--cases COUNT] [--seed FIRST_SEED] [${Object.keys(FUZZ_TARGETS).join('|')}]...`;
const CASE_TIMEOUT_MS = 10_000;

async function runFuzzer(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { cases: { type: 'string', default: '10000' }, seed: { type: 'string', default: '1' } },
    allowPositionals: true,
  });
  const caseCount = Number(values.cases);
  const firstSeed = Number(values.seed);
  const targetNames = positionals.length > 0 ? positionals : Object.keys(FUZZ_TARGETS);
  if (
    !(caseCount > 0) ||
    !Number.isInteger(firstSeed) ||
    !targetNames.every((name) => name in FUZZ_TARGETS)
  ) {
    console.error(USAGE);
    process.exitCode = 2;
    return;
  }

  for (const targetName of targetNames) {
    const watchdog = new Watchdog(CASE_TIMEOUT_MS);
    const describeCase = (seed: number): string => `--cases 1 --seed ${seed} ${targetName}`;
    const { outcomeCounts, failures } = await runCases(targetName, {
      firstSeed,
      caseCount,
      onCaseStart: (seed) => watchdog.startCase(describeCase(seed)),
    }).finally(() => watchdog.stop());

    for (const { seed, error } of failures) console.error(describeCase(seed), error);
    console.log(`${targetName}: ${caseCount} cases, ${failures.length} failures`, outcomeCounts);
    if (failures.length > 0) process.exitCode = 1;
  }
}

void runFuzzer();
