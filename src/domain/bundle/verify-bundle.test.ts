import * as nodeCrypto from 'node:crypto';
import fc from 'fast-check';
import {
  createBundleChunk,
  createEmbedding,
  createUnsignedBundle,
  encodeBundle,
  replaceText,
  signBundle,
} from '../../../test/fixtures/bundle-fixture';
import { createOpensslCryptoProvider } from '../../platform/openssl-crypto-provider';
import { createMemoryByteSource, type ByteSource } from '../byte-source';
import type { Checkpoint } from '../checkpoint';
import { AppError } from '../errors/app-error';
import { isInvalidBundleError, verifyBundle, type VerifiedBundle } from './verify-bundle';

const UNSIGNED = createUnsignedBundle();
const BUNDLE = signBundle(UNSIGNED);
const BYTES = encodeBundle(BUNDLE);
const JSON_TEXT = new TextDecoder().decode(BYTES);
const PROPERTY_OPTIONS = { seed: 8785, numRuns: 300 };

function encodeText(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

function verifySource(source: ByteSource, checkpoint: Checkpoint = async () => {}): Promise<VerifiedBundle> {
  return verifyBundle(source, createOpensslCryptoProvider(nodeCrypto), { checkpoint });
}

function verifyBytes(bytes: Uint8Array): Promise<VerifiedBundle> {
  return verifySource(createMemoryByteSource(bytes));
}

function signVariant(overrides: object): Uint8Array {
  return encodeBundle(signBundle({ ...UNSIGNED, ...overrides }));
}

function signChunkVariant(overrides: object): Uint8Array {
  return signVariant({ chunks: [{ ...createBundleChunk(), ...overrides }] });
}

function replaceSignature(overrides: object): Uint8Array {
  return encodeBundle({ ...BUNDLE, signature: { ...BUNDLE.signature, ...overrides } });
}

describe('a valid bundle', () => {
  it('gives its header, signer and chunk counts', async () => {
    expect(await verifyBytes(BYTES)).toMatchObject({
      header: { corpus: { title: 'Field Notes', version: 1 } },
      signature: { fingerprint: '21fe31dfa154a261626bf854046fd2271b7bed4b6abe45aa58877ef47f9721b9' },
      chunkCount: 1,
      chunkCountsBySourceId: new Map([['s-01', 1]]),
    });
  });

  it('fills the message buffer exactly when it is canonical', async () => {
    const { bytes } = (await verifyBytes(BYTES)).unsigned;

    expect(bytes.buffer.byteLength).toBe(bytes.length);
  });

  it.each([
    ['other key order', JSON.stringify(BUNDLE)],
    ['indentation', JSON.stringify(BUNDLE, null, 2)],
    ['tabs and CRLF', JSON.stringify(BUNDLE, null, '\t').replaceAll('\n', '\r\n')],
    ['a byte order mark', `\ufeff${JSON_TEXT}`],
    ['surrounding whitespace', `\n\n      ${JSON_TEXT}\n`],
    ['escaped characters', JSON_TEXT.replace('é', '\\u00e9').replace('corpus/1', 'corpus\\/1')],
    ['an escaped key', JSON_TEXT.replace('"chunks"', '"\\u0063hunks"')],
    ['other number spellings', JSON_TEXT.replace(':1.5', ':15e-1').replace(':384', ':384.0')],
  ])('verifies with %s', async (_name, json) => {
    expect((await verifyBytes(encodeText(json))).chunkCount).toBe(1);
  });

  it('verifies when its canonical form is longer than the file', async () => {
    const bytes = replaceText(signChunkVariant({ weight: 1e20 }), '100000000000000000000', '1e20');

    expect((await verifyBytes(bytes)).chunkCount).toBe(1);
  });

  it('verifies whatever its text contains', async () => {
    const text = fc.string({
      unit: fc.oneof(fc.string({ unit: 'binary', maxLength: 1 }), fc.constantFrom(...'"\\{}[],:')),
    });
    await fc.assert(
      fc.asyncProperty(text, async (value) => {
        expect((await verifyBytes(signChunkVariant({ text: value, heading: value }))).chunkCount).toBe(1);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('verifies a chunk that spans several reads', async () => {
    const bytes = signChunkVariant({ text: '語"\\🙂'.repeat(100_000) });

    expect((await verifyBytes(bytes)).chunkCount).toBe(1);
  });

  it('is read in ranges far smaller than the file', async () => {
    const chunks = Array.from({ length: 1_000 }, (_, index) => createBundleChunk({ id: `c-${index}` }));
    const source = createMemoryByteSource(signVariant({ chunks }));
    const readRange = jest.spyOn(source, 'readRange');

    await verifySource(source);

    expect(Math.max(...readRange.mock.calls.map(([, length]) => length))).toBe(131_072);
  });

  it('stops when its checkpoint rejects', async () => {
    const checkpoint = () => Promise.reject(new AppError('cancelled', 'Aborted'));

    await expect(verifySource(createMemoryByteSource(BYTES), checkpoint)).rejects.toMatchObject({
      code: 'cancelled',
    });
  });
});

describe('an invalid bundle', () => {
  it.each<[string, string, Uint8Array]>([
    ['changed text', 'bundle-signature-invalid', replaceText(BYTES, 'quiet', 'quilt')],
    ['a changed weight', 'bundle-signature-invalid', replaceText(BYTES, ':1.5', ':2.5')],
    ['a changed citation', 'bundle-signature-invalid', replaceText(BYTES, '(2026)', '(2025)')],
    ['a removed chunk', 'bundle-signature-invalid', encodeBundle({ ...BUNDLE, chunks: [] })],
    ['another fingerprint', 'bundle-fingerprint-mismatch', replaceSignature({ fingerprint: '0'.repeat(64) })],
    ['another algorithm', 'bundle-invalid-field', replaceSignature({ alg: 'none' })],
    ['a short signature', 'bundle-invalid-field', replaceSignature({ sig: 'AAAA' })],
    ['an extra signature field', 'bundle-extra-field', replaceSignature({ note: 'x' })],
    ['no signature', 'bundle-unsigned', encodeBundle(UNSIGNED)],
    ['a repeated member', 'bundle-duplicate-field', replaceText(BYTES, '{', '{"chunks":[],')],
    [
      'a repeated chunk key',
      'bundle-duplicate-field',
      replaceText(BYTES, '"text"', '"te\\u0078t":"x","text"'),
    ],
    ['an extra member', 'bundle-extra-field', signVariant({ note: 'x' })],
    ['an extra chunk field', 'bundle-extra-field', signChunkVariant({ note: 'x' })],
    ['an added __proto__ member', 'bundle-extra-field', replaceText(BYTES, '{', '{"__proto__":{},')],
    ['an added __proto__ field', 'bundle-extra-field', replaceText(BYTES, '"text"', '"__proto__":1,"text"')],
    [
      'an added constructor field',
      'bundle-extra-field',
      replaceText(BYTES, '"text"', '"constructor":1,"text"'),
    ],
    ['a missing field', 'bundle-missing-field', signChunkVariant({ locator: undefined })],
    ['no chunks member', 'bundle-missing-field', signVariant({ chunks: undefined })],
    ['chunks that are no array', 'bundle-invalid-field', signVariant({ chunks: {} })],
    ['a null chunk', 'bundle-invalid-field', signVariant({ chunks: [null] })],
    ['a weight of 0', 'bundle-invalid-field', signChunkVariant({ weight: 0 })],
    ['an infinite weight', 'bundle-invalid-field', replaceText(BYTES, ':1.5', ':1e999')],
    ['an unpaired surrogate', 'bundle-invalid-field', replaceText(BYTES, 'quiet', '\\ud800')],
    ['an impossible date', 'bundle-invalid-field', replaceText(BYTES, '2027-01', '2027-13')],
    ['an unlisted source', 'bundle-invalid-field', signChunkVariant({ sourceId: 's-02' })],
    [
      'a repeated chunk id',
      'bundle-invalid-field',
      signVariant({ chunks: [createBundleChunk(), createBundleChunk()] }),
    ],
    [
      'a repeated source id',
      'bundle-invalid-field',
      signVariant({ sources: [UNSIGNED.sources[0], UNSIGNED.sources[0]] }),
    ],
    ['deep nesting', 'bundle-invalid-field', encodeText(`{"corpus":${'['.repeat(100_000)}`)],
    [
      'a short embedding',
      'bundle-invalid-embedding',
      signChunkVariant({ embedding: createEmbedding(1, 383) }),
    ],
    ['a NaN embedding', 'bundle-invalid-embedding', signChunkVariant({ embedding: createEmbedding(NaN) })],
    [
      'an embedding that is not base64',
      'bundle-invalid-embedding',
      signChunkVariant({ embedding: '!'.repeat(2048) }),
    ],
    [
      'a newer format',
      'bundle-unknown-format',
      signVariant({ format: 'corpus/2', chunks: [{ vector: [] }] }),
    ],
    ['other JSON', 'bundle-unrecognized', encodeText('{"name":"package"}')],
    ['a top-level array', 'bundle-unrecognized', encodeText(`[${JSON_TEXT}]`)],
    ['the bytes of a PDF', 'bundle-unrecognized', Buffer.from('%PDF-1.7\n%\xe2\xe3\xcf\xd3', 'latin1')],
    ['UTF-16', 'bundle-encoding', Buffer.from(`\ufeff${JSON_TEXT}`, 'utf16le')],
    ['a trailing partial character', 'bundle-encoding', Buffer.concat([BYTES, Buffer.from([0xe2])])],
    ['a missing end', 'bundle-truncated', BYTES.subarray(0, -1)],
    ['a cut inside a chunk', 'bundle-truncated', BYTES.subarray(0, 1_000)],
    ['a trailing comma', 'bundle-syntax', replaceText(BYTES, '}],"corpus"', '},],"corpus"')],
    ['text after the object', 'bundle-syntax', encodeText(`${JSON_TEXT}{}`)],
  ])('with %s is rejected as %s', async (_name, code, bytes) => {
    await expect(verifyBytes(bytes)).rejects.toMatchObject({ code });
  });

  it('names the field in its error', async () => {
    await expect(verifyBytes(signChunkVariant({ embedding: 'AAAA' }))).rejects.toThrow(
      'chunks[0].embedding must be base64 of 384 finite float32 values',
    );
  });

  it('is rejected with a bundle error after any one byte changes', async () => {
    // Most of the file is the embedding, which the offsets skip so that the structure is covered.
    const offset = fc.oneof(fc.nat(30), fc.integer({ min: 2_060, max: BYTES.length - 1 }));
    await fc.assert(
      fc.asyncProperty(offset, fc.integer({ min: 1, max: 255 }), async (byteOffset, mask) => {
        const bytes = BYTES.slice();
        bytes[byteOffset] ^= mask;

        expect(isInvalidBundleError(await verifyBytes(bytes).catch((error) => error))).toBe(true);
      }),
      { ...PROPERTY_OPTIONS, numRuns: 2_000 },
    );
  });
});
