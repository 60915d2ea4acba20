import type { FaultKind } from './fault-injector';
import { FAULT_SCENARIOS } from './fault-scenarios';
import { findFaultProblems, prepareScenario, type PreparedScenario } from './run-fault-scenario';

const FAULT_KINDS: FaultKind[] = ['full-disk', 'single-failure', 'killed-process'];

let totalWriteCount = 0;

afterAll(() => {
  process.stdout.write(`${totalWriteCount} writes, ${totalWriteCount * FAULT_KINDS.length} fault points\n`);
});

describe.each(FAULT_SCENARIOS)('$name', (scenario) => {
  let preparedScenario: PreparedScenario;

  beforeAll(async () => {
    preparedScenario = await prepareScenario(scenario);
    totalWriteCount += preparedScenario.writeCount;
  });

  it.each(FAULT_KINDS)('leaves a valid library after a %s at any write', async (kind) => {
    expect(await findFaultProblems(preparedScenario, kind)).toEqual([]);
  });
});
