import { isDeepStrictEqual } from 'node:util';
import { hasErrorCode } from '../../src/domain/errors/app-error';
import { FaultInjector, type FaultKind } from './fault-injector';
import type { FaultScenario, Operation } from './fault-scenarios';
import { findViolations } from './invariants';
import { readLibraryState, type LibraryState } from './library-state';
import { seedLibrary } from './seed-library';
import { TestDevice } from './test-device';

export interface PreparedScenario {
  /** Holds the old state. Each fault point runs on a clone. */
  device: TestDevice;
  operation: Operation;
  writeCount: number;
  newState: LibraryState;
  statesAfterFailure: LibraryState[];
}

/** Runs the operation once without a fault, which gives its number of writes and its new state. */
export async function prepareScenario(scenario: FaultScenario): Promise<PreparedScenario> {
  const device = new TestDevice();
  const { context: setupContext } = await device.launchApp();
  const operation = await scenario.prepare(setupContext, await seedLibrary(setupContext));
  const oldState = await readLibraryState(setupContext);

  const { context, faults } = await (await device.clone()).launchApp();
  const startupWriteCount = faults.writeCount;
  await operation(context);
  const writeCount = faults.writeCount - startupWriteCount;
  const newState = await readLibraryState(context);
  if (isDeepStrictEqual(oldState, newState)) throw new Error(`Scenario "${scenario.name}" changes nothing`);

  const partialStates = scenario.listPartialStates?.(oldState, newState) ?? [];
  return {
    device,
    operation,
    writeCount,
    newState,
    statesAfterFailure: [oldState, newState, ...partialStates],
  };
}

async function runFaultPoint(
  scenario: PreparedScenario,
  kind: FaultKind,
  writeIndex: number,
): Promise<string[]> {
  const device = await scenario.device.clone();
  const { context, faults } = await device.launchApp();
  const problems: string[] = [];
  let allowedStates = [scenario.newState];

  faults.scheduleFault(kind, writeIndex);
  try {
    await scenario.operation(context);
  } catch (error) {
    allowedStates = scenario.statesAfterFailure;
    if (kind !== 'killed-process' && !hasErrorCode(error, 'not-enough-space'))
      problems.push(`Threw ${error}`);
  }
  if (kind !== 'killed-process' && device.sqlite.inTransaction) problems.push('A transaction is still open');

  if (kind === 'full-disk') {
    await device
      .launchApp(new FaultInjector().scheduleFault('full-disk', 0))
      .catch((error: unknown) => problems.push(`Startup on a full disk threw ${error}`));
  }

  const { context: restartedContext } = await device.launchApp();
  problems.push(...(await findViolations(restartedContext)));
  const state = await readLibraryState(restartedContext);
  if (!allowedStates.some((allowedState) => isDeepStrictEqual(state, allowedState))) {
    problems.push(`Unexpected state ${JSON.stringify(state)}`);
  }
  return problems.map((problem) => `Write ${writeIndex} (${faults.failedWrite}): ${problem}`);
}

/**
 * Fails each write of the operation in turn. The app then restarts, first with the disk still full if that was the
 * fault. An operation that resolved must have reached its new state.
 */
export async function findFaultProblems(scenario: PreparedScenario, kind: FaultKind): Promise<string[]> {
  const problems: string[] = [];
  for (let writeIndex = 0; writeIndex < scenario.writeCount; writeIndex++) {
    problems.push(...(await runFaultPoint(scenario, kind, writeIndex)));
  }
  return problems;
}
