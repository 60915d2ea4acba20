import { AppError } from '../../src/domain/errors/app-error';
import type { ErrorCode } from '../../src/domain/errors/error-messages';
import { createBackupBytes } from '../fixtures/backup-fixture';
import type { ScheduledAction, Step } from './action-steps';
import { createSmallEpub, createSmallPdf } from './documents';
import { findViolations } from './invariants';
import { readLibraryModel, type LibraryModel } from './library-model';
import { readLibraryRows, type LibraryRows } from './library-rows';
import { addUnreadSource, EPUB_MARKER, PDF_MARKER, seedLibrary } from './seed-library';
import { TestDevice, type AppProcess } from './test-device';
import { USER_ACTIONS, type ActionInput } from './user-actions';

const CONFLICT_ERROR_CODES: ErrorCode[] = ['not-found', 'corpus-changed', 'export-unembedded-chunks'];

export interface StartingPoint {
  device: TestDevice;
  documents: { name: string; bytes: Uint8Array; marker: string }[];
  backup: Uint8Array;
}

class NothingToChooseError extends Error {}

export async function createStartingPoint(): Promise<StartingPoint> {
  const device = new TestDevice();
  const { context } = await device.launchApp();
  const { corpusId } = await seedLibrary(context);
  await addUnreadSource(context, corpusId);
  const documents = [
    { name: 'marsh.epub', bytes: createSmallEpub(EPUB_MARKER), marker: EPUB_MARKER },
    { name: 'harbor.pdf', bytes: await createSmallPdf(PDF_MARKER), marker: PDF_MARKER },
  ];
  return { device, documents, backup: await createBackupBytes(context, corpusId) };
}

async function waitForMicrotasks(microtaskCount: number): Promise<void> {
  for (let index = 0; index < microtaskCount; index++) await Promise.resolve();
}

async function runAction(
  { name, choice, delay }: ScheduledAction,
  input: Omit<ActionInput, 'choose'>,
  step: Step,
): Promise<void> {
  const { run, expectedErrorCodes = [] } = USER_ACTIONS[name];
  function choose<Item>(items: readonly Item[]): Item {
    if (items.length === 0) throw new NothingToChooseError();
    return items[choice % items.length];
  }
  await waitForMicrotasks(delay);
  try {
    await run({ ...input, choose });
  } catch (error) {
    if (error instanceof NothingToChooseError) return;
    const allowedCodes = [
      ...expectedErrorCodes,
      ...(step.actions.length > 1 ? CONFLICT_ERROR_CODES : []),
      ...(input.signal.aborted ? ['cancelled'] : []),
    ];
    if (!(error instanceof AppError && allowedCodes.includes(error.code))) throw error;
  }
}

/** Resolves to the errors that no action is allowed to throw. */
async function runStep(
  step: Step,
  { context, faults }: AppProcess,
  input: Pick<ActionInput, 'model' | 'documents' | 'backups'>,
): Promise<unknown[]> {
  const controller = new AbortController();
  const actionInput = {
    ...input,
    context,
    rows: readLibraryRows(context.database),
    signal: controller.signal,
  };
  const outcomes = Promise.allSettled(step.actions.map((action) => runAction(action, actionInput, step)));
  if (step.interruption) {
    await waitForMicrotasks(step.interruption.delay);
    if (step.interruption.kind === 'kill') faults.killProcess();
    else controller.abort();
  }
  const settledOutcomes = await outcomes;
  // A cancelled restore rejects before its hidden corpus is purged.
  await context.purgeMutex.waitForUnlock();
  return settledOutcomes.flatMap((outcome) => (outcome.status === 'rejected' ? [outcome.reason] : []));
}

/** A killed action may or may not have committed, but a reported export must survive with its corpus. */
function assertExportsSurvived(expected: LibraryModel, actual: LibraryModel, step: Step): void {
  if (step.actions.some(({ name }) => name === 'deleteCorpus')) return;
  for (const [corpusId, { exportHashes }] of expected) {
    expect(actual.get(corpusId)?.exportHashes.slice(0, exportHashes.length)).toEqual(exportHashes);
  }
}

function findLingeringMarkers(
  device: TestDevice,
  rows: LibraryRows,
  documents: StartingPoint['documents'],
): string[] {
  const databaseBytes = device.sqlite.serialize();
  return documents
    .filter(
      ({ name, marker }) =>
        !rows.sources.some((row) => row.fileName === name) && databaseBytes.includes(marker),
    )
    .map(({ marker }) => marker);
}

/** Runs `steps` on a clone of the starting point, and throws if the library is not valid after each. */
export async function runSteps(
  { device: original, documents, backup }: StartingPoint,
  steps: Step[],
): Promise<void> {
  const device = await original.clone();
  const backups = [backup];
  let app = await device.launchApp();
  let model = readLibraryModel(readLibraryRows(app.context.database));

  for (const step of steps) {
    const errors = await runStep(step, app, { model, documents, backups });
    const isKilled = step.interruption?.kind === 'kill';
    if (isKilled) app = await device.launchApp();
    else if (errors.length > 0) throw errors[0];

    const rows = readLibraryRows(app.context.database);
    const actual = readLibraryModel(rows);
    if (isKilled) assertExportsSurvived(model, actual, step);
    else expect(actual).toEqual(model);
    expect(await findViolations(app.context)).toEqual([]);
    expect(findLingeringMarkers(device, rows, documents)).toEqual([]);
    model = actual;
  }
}
