// Usage: npm run -s screenshots -- --output DIRECTORY [--only PATTERN] [--url RUNNING_DEV_SERVER]
import { mkdirSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { launchChromium } from './browser/chromium';
import { startDevServer } from './browser/dev-server';
import { resolveArgumentPath } from './cli/argument-path';
import { SCENARIOS } from './screenshots/all-scenarios';
import { runScenario } from './screenshots/run-scenario';

async function writeScreenshots(): Promise<void> {
  const { values } = parseArgs({
    options: { output: { type: 'string' }, only: { type: 'string' }, url: { type: 'string' } },
  });
  if (!values.output) throw new Error('--output DIRECTORY is required');
  const outputDirectory = resolveArgumentPath(values.output);
  mkdirSync(outputDirectory, { recursive: true });
  const namePattern = new RegExp(values.only ?? '');

  const browser = await launchChromium();
  const server = values.url ? { url: values.url, stop: () => {} } : await startDevServer();
  try {
    for (const scenario of SCENARIOS.filter(({ name }) => namePattern.test(name))) {
      const problems = await runScenario(browser, server.url, scenario, outputDirectory);
      console.log(`${problems.length === 0 ? 'ok    ' : 'FAILED'} ${scenario.name}`);
      for (const problem of new Set(problems)) console.log(`  ${problem}`);
      if (problems.length > 0) process.exitCode = 1;
    }
  } finally {
    server.stop();
    await browser.close();
  }
}

void writeScreenshots();
