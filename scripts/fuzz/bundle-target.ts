import assert from 'node:assert/strict';
import { createMemoryByteSource } from '../../src/domain/byte-source';
import { openBundle } from '../../src/use-cases/verify/open-bundle';
import {
  createBundleChunk,
  createUnsignedBundle,
  decodeBundle,
  encodeBundle,
  signBundle,
} from '../../test/fixtures/bundle-fixture';
import { createTestContext } from '../../test/fixtures/seed-corpus';
import { EDGE_NUMBERS, EDGE_TEXTS } from './edge-values';
import type { FuzzTarget } from './fuzz-target';
import { mutateBytes } from './mutate-bytes';
import { mutateJson } from './mutate-json';
import { mutateTokens, type TokenGrammar } from './mutate-tokens';

const JSON_GRAMMAR: TokenGrammar = {
  token: /"(?:[^"\\]|\\.)*"|[\w.]+|[^]/g,
  dictionary: [
    ...[...EDGE_TEXTS, ...EDGE_NUMBERS].map((value) => JSON.stringify(value)),
    ...[
      '{',
      '}',
      '[',
      ']',
      ':',
      ',',
      '"',
      '\\',
      ' ',
      '\n',
      '\ufeff',
      'null',
      '1e999',
      '-0',
      '"__proto__":{},',
      '"\\u0069d":"",',
    ],
  ],
};

/** Changes the bytes, the tokens or the values of a signed bundle, or changes values and signs them again. */
export async function createBundleTarget(): Promise<FuzzTarget> {
  const context = await createTestContext();
  const unsigned = createUnsignedBundle({ chunks: [createBundleChunk(), createBundleChunk({ id: 'c-02' })] });
  const bundle = signBundle(unsigned);
  const bundleBytes = encodeBundle(bundle);

  return async (random) => {
    if (random.pickInteger(4) === 0) {
      const signedBytes = Buffer.from(JSON.stringify(signBundle(mutateJson(unsigned, random))));
      await openBundle(context, createMemoryByteSource(signedBytes));
      return;
    }
    const bytes = random.pickItem([
      () => mutateBytes(bundleBytes, random),
      () => Buffer.from(mutateTokens(JSON.stringify(bundle), JSON_GRAMMAR, random)),
      () => Buffer.from(JSON.stringify(mutateJson(bundle, random))),
    ])();
    await openBundle(context, createMemoryByteSource(bytes));
    assert.deepEqual(encodeBundle(decodeBundle(bytes)), bundleBytes, 'only the signed content may verify');
  };
}
