import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { AppContext } from '../../src/use-cases/app-context';
import { startApp } from '../../src/use-cases/startup/start-app';
import { createNodeServices } from '../node-adapters/node-services';

/** Runs `task` against a new, empty installation with the real model, and deletes it afterwards. */
export async function withTemporaryContext<Result>(
  task: (context: AppContext) => Promise<Result>,
): Promise<Result> {
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'corpus-cli-'));
  try {
    return await task(await startApp(createNodeServices(dataDirectory)));
  } finally {
    await rm(dataDirectory, { recursive: true, force: true });
  }
}
