import { type, type Traversal } from 'arktype';
import { EMBEDDING_DIMENSION } from '../embedding/embedder';
import { AppError } from '../errors/app-error';
import type { ErrorCode } from '../errors/error-messages';

export const BUNDLE_FORMAT = 'corpus/1';
const EMBEDDING_BYTE_COUNT = EMBEDDING_DIMENSION * Float32Array.BYTES_PER_ELEMENT;
// The byte count is a multiple of 3, so the base64 has no padding.
export const EMBEDDING_BASE64_LENGTH = (EMBEDDING_BYTE_COUNT / 3) * 4;

const MAX_PROBLEM_LENGTH = 200;
// Testing this first skips the much slower Unicode-mode search for most text.
const ANY_SURROGATE = /[\ud800-\udfff]/;
// In Unicode mode the range matches only a surrogate that is not part of a pair.
const LONE_SURROGATE = new RegExp('[\\ud800-\\udfff]', 'u');
const UTC_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?Z$/;
const BASE64_CHARACTERS = /^[A-Za-z0-9+/]*$/;
// The last character before the padding has unused bits, which must be zero for a value to have one encoding.
const BASE64_OF_32_BYTES = /^[A-Za-z0-9+/]{42}[AEIMQUYcgkosw048]=$/;
const BASE64_OF_64_BYTES = /^[A-Za-z0-9+/]{85}[AQgw]==$/;

function isWellFormed(value: string): boolean {
  return !ANY_SURROGATE.test(value) || !LONE_SURROGATE.test(value);
}

function isFiniteEmbedding(base64: string): boolean {
  if (base64.length !== EMBEDDING_BASE64_LENGTH || !BASE64_CHARACTERS.test(base64)) return false;
  const bytes = atob(base64);
  // NaN and the infinities are the float32 values whose eight exponent bits are all set.
  for (let offset = 0; offset < EMBEDDING_BYTE_COUNT; offset += 4) {
    if ((bytes.charCodeAt(offset + 3) & 0x7f) === 0x7f && bytes.charCodeAt(offset + 2) >= 0x80) return false;
  }
  return true;
}

/** Omits the rejected value from the message, because it can be long and can be a document's text. */
function createPredicate(expected: string, isValid: (value: string) => boolean) {
  return (value: string, traversal: Traversal): boolean =>
    isValid(value) || traversal.reject({ expected, actual: '' });
}

const text = type.string.narrow(createPredicate('free of unpaired surrogates', isWellFormed));
const optionalText = text.or('null');
const sha256Hex = type(/^[0-9a-f]{64}$/).describe('64 lowercase hex digits');
const utcTime = type.string.narrow(
  createPredicate('an ISO 8601 UTC time', (value) => UTC_TIME.test(value) && !isNaN(Date.parse(value))),
);

export const bundleChunkSchema = type({
  '+': 'reject',
  id: text,
  sourceId: text,
  locator: text,
  heading: text,
  text,
  weight: type.number.moreThan(0).atMost(Number.MAX_VALUE),
  embedding: type.string.narrow(
    createPredicate(`base64 of ${EMBEDDING_DIMENSION} finite float32 values`, isFiniteEmbedding),
  ),
});

/** Every member of a bundle except `chunks` and `signature`. */
export const bundleHeaderSchema = type({
  '+': 'reject',
  format: type.unit(BUNDLE_FORMAT),
  corpus: type({
    '+': 'reject',
    title: text,
    description: optionalText,
    version: '1 <= number.integer <= 1000000000',
    createdAt: utcTime,
    changelog: optionalText,
    previousSha256: sha256Hex.or('null'),
  }),
  sources: type({
    '+': 'reject',
    id: text,
    citationLabel: text,
    title: text,
    authors: optionalText,
    year: 'number.integer | null',
    publisher: optionalText,
    kind: "'pdf' | 'epub'",
  }).array(),
  embeddingModel: type({ '+': 'reject', name: text, dim: type.unit(EMBEDDING_DIMENSION) }),
});

export const bundleSignatureSchema = type({
  '+': 'reject',
  alg: "'Ed25519'",
  publicKey: type(BASE64_OF_32_BYTES).describe('base64 of 32 bytes'),
  fingerprint: sha256Hex,
  sig: type(BASE64_OF_64_BYTES).describe('base64 of 64 bytes'),
});

export type BundleChunk = typeof bundleChunkSchema.infer;
export type BundleHeader = typeof bundleHeaderSchema.infer;
export type BundleSource = BundleHeader['sources'][number];
export type BundleSignature = typeof bundleSignatureSchema.infer;

/** Returns `value` if it matches `schema`. Otherwise throws the first problem, located under `path`. */
export function validateBundlePart<Part>(
  schema: (value: unknown) => Part | type.errors,
  value: unknown,
  path: string,
): Part {
  const result = schema(value);
  if (!(result instanceof type.errors)) return result;
  const [error] = result;
  const location = [path, error.propString].filter(Boolean).join('.');
  throw new AppError(getErrorCode(error), `${location} ${error.problem}`.slice(0, MAX_PROBLEM_LENGTH));
}

function getErrorCode(error: type.errors[number]): ErrorCode {
  if (error.code === 'required') return 'bundle-missing-field';
  // arktype has no separate code for an undeclared key.
  if (error.expected === 'removed') return 'bundle-extra-field';
  return error.path.at(-1) === 'embedding' ? 'bundle-invalid-embedding' : 'bundle-invalid-field';
}
