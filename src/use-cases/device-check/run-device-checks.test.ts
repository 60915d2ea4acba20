import { createNodeOnnxRuntime } from '../../../scripts/node-adapters/node-onnx-runtime';
import { createHashedEmbedder } from '../../../test/fakes/hashed-embedder';
import { createMemoryFileStore } from '../../../test/fakes/memory-file-store';
import { createTestServices } from '../../../test/fakes/test-services';
import { createOnnxEmbedder } from '../../domain/embedding/onnx-embedder';
import type { Services } from '../../platform/services';
import { createAppContext } from '../app-context';
import { runDeviceChecks, type DeviceCheckResult } from './run-device-checks';

const embedder = createOnnxEmbedder(createNodeOnnxRuntime());

async function createContext(overrides: Partial<Services> = {}) {
  const services = createTestServices({ embedder, ...overrides });
  return { services, context: await createAppContext(services) };
}

function getFailedNames(results: DeviceCheckResult[]): string[] {
  return results.filter((result) => result.failure).map((result) => result.name);
}

describe('runDeviceChecks', () => {
  it('passes every check on working adapters', async () => {
    const { context } = await createContext();

    const results = await runDeviceChecks(context);

    expect(results.map(({ name, failure }) => [name, failure])).toEqual([
      ['database', null],
      ['files', null],
      ['signature', null],
      ['model', null],
      ['pdf', null],
    ]);
  });

  it('leaves no file, table or secret behind', async () => {
    const { context, services } = await createContext();

    await runDeviceChecks(context);

    expect(await services.fileStore.listFiles()).toEqual([]);
    expect(context.database.all("SELECT name FROM sqlite_master WHERE name LIKE 'device_check%'")).toEqual(
      [],
    );
    expect(services.secretStore.secrets.size).toBe(0);
  });

  it('fails the model check when the vector differs', async () => {
    const { context } = await createContext({ embedder: createHashedEmbedder() });

    expect(getFailedNames(await runDeviceChecks(context))).toEqual(['model']);
  });

  it('fails the signature check when every signature verifies', async () => {
    const { context } = await createContext({
      crypto: { ...createTestServices().crypto, verifySignature: () => true },
    });

    expect(getFailedNames(await runDeviceChecks(context))).toEqual(['signature']);
  });

  it('fails the signature check when the secure store loses the key', async () => {
    const { context } = await createContext({
      secretStore: { ...createTestServices().secretStore, getSecret: async () => null },
    });

    expect(getFailedNames(await runDeviceChecks(context))).toEqual(['signature']);
  });

  it('fails the database check when foreign keys are off', async () => {
    const { context } = await createContext();
    context.database.run('PRAGMA foreign_keys = OFF');

    expect(getFailedNames(await runDeviceChecks(context))).toEqual(['database']);
  });

  it('fails the checks that write files when the disk is full', async () => {
    const fileStore = createMemoryFileStore();
    fileStore.setFreeByteCount(0);
    const { context } = await createContext({ fileStore });

    expect(getFailedNames(await runDeviceChecks(context))).toEqual(['files', 'pdf']);
  });

  it('stops when it is cancelled', async () => {
    const { context } = await createContext();

    await expect(runDeviceChecks(context, { signal: AbortSignal.abort() })).rejects.toMatchObject({
      code: 'cancelled',
    });
  });
});
