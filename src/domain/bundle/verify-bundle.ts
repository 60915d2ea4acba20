import { decodeBase64 } from '../base64';
import type { ByteSource } from '../byte-source';
import type { Checkpoint } from '../checkpoint';
import { AppError } from '../errors/app-error';
import {
  BUNDLE_FORMAT,
  bundleChunkSchema,
  bundleHeaderSchema,
  bundleSignatureSchema,
  validateBundlePart,
  type BundleChunk,
  type BundleHeader,
  type BundleSignature,
} from './bundle-schema';
import {
  SIGNATURE_BYTE_COUNT,
  UnsignedBundleBuilder,
  type ByteRange,
  type UnsignedBundle,
} from './canonical-bundle';
import { JsonStreamReader } from './json-stream-reader';

export interface BundleCrypto {
  createSha256Hasher(): { update(bytes: Uint8Array): void; digestHex(): string };
  computeSha256(data: Uint8Array): string;
  verifySignature(message: Uint8Array, signature: Uint8Array, publicKey: Uint8Array): boolean;
}

export interface VerifyBundleOptions {
  checkpoint: Checkpoint;
  onProgress?: (readByteCount: number) => void;
  /** Receives each chunk, before the signature is checked, with its range in the canonical file. */
  onChunk?: (chunk: BundleChunk, range: ByteRange) => void;
}

export interface VerifiedBundle {
  header: BundleHeader;
  signature: BundleSignature;
  unsigned: UnsignedBundle;
  /** Of the file's bytes as they were read. */
  sha256: string;
  chunkCount: number;
  chunkCountsBySourceId: ReadonlyMap<string, number>;
}

/** Validates and serializes the elements of `chunks` as they are read. */
class ChunkCollector {
  readonly ids = new Set<string>();
  readonly countsBySourceId = new Map<string, number>();
  /** Thrown only once `format` is known: it sorts after `chunks`, and another format has other chunks. */
  firstError: unknown = null;

  constructor(private readonly onValidChunk: (chunk: BundleChunk) => void) {}

  addElement(element: unknown): void {
    if (this.firstError) return;
    try {
      const path = `chunks[${this.ids.size}]`;
      const chunk = validateBundlePart(bundleChunkSchema, element, path);
      if (this.ids.has(chunk.id)) throw new AppError('bundle-invalid-field', `${path}.id must be unique`);
      this.ids.add(chunk.id);
      this.countsBySourceId.set(chunk.sourceId, (this.countsBySourceId.get(chunk.sourceId) ?? 0) + 1);
      this.onValidChunk(chunk);
    } catch (error) {
      this.firstError = error;
    }
  }
}

/**
 * Checks the shape, fingerprint and signature of any JSON spelling of a bundle. Rejects with a `bundle-*`
 * error whose message names the field. It does not decide whether the signer is trusted.
 */
export async function verifyBundle(
  source: ByteSource,
  crypto: BundleCrypto,
  { checkpoint, onProgress, onChunk }: VerifyBundleOptions,
): Promise<VerifiedBundle> {
  const hasher = crypto.createSha256Hasher();
  let readByteCount = 0;
  const reader = new JsonStreamReader(source, checkpoint, (bytes) => {
    hasher.update(bytes);
    readByteCount += bytes.length;
    onProgress?.(readByteCount);
  });
  if ((await reader.peekCharacter()) !== '{') {
    throw new AppError('bundle-unrecognized', 'The file does not start with a JSON object');
  }

  const builder = new UnsignedBundleBuilder(Math.max(0, source.byteCount - SIGNATURE_BYTE_COUNT));
  const chunks = new ChunkCollector((chunk) => {
    const range = builder.appendChunk(chunk);
    onChunk?.(chunk, range);
  });
  const { header, signature } = validateMembers(await readMembers(reader, chunks));
  if (chunks.firstError) throw chunks.firstError;
  validateReferences(header, chunks.countsBySourceId);

  const unsigned = builder.finishBundle(header);
  await checkpoint();
  checkSignature(crypto, unsigned, signature);
  return {
    header,
    signature,
    unsigned,
    sha256: hasher.digestHex(),
    chunkCount: chunks.ids.size,
    chunkCountsBySourceId: chunks.countsBySourceId,
  };
}

/** True if `error` says that the file is invalid, false if it could not be checked. */
export function isInvalidBundleError(error: unknown): boolean {
  return error instanceof AppError && error.code.startsWith('bundle-');
}

/** Returns the top-level members. The elements of `chunks` go to the collector, which leaves it empty. */
async function readMembers(reader: JsonStreamReader, chunks: ChunkCollector): Promise<Map<string, unknown>> {
  const members = new Map<string, unknown>();
  await reader.readObject(async (key) => {
    if (key === 'chunks' && (await reader.peekCharacter()) === '[') {
      await reader.readArray((element) => chunks.addElement(element));
      members.set(key, []);
    } else {
      members.set(key, await reader.readValue());
    }
  });
  if ((await reader.peekCharacter()) !== null) {
    throw new AppError('bundle-syntax', 'Text follows the top-level object');
  }
  return members;
}

function validateMembers(
  members: ReadonlyMap<string, unknown>,
): Pick<VerifiedBundle, 'header' | 'signature'> {
  const chunks = members.get('chunks');
  const signature = members.get('signature');
  // Babel's rest syntax would drop a member named __proto__, which would then be neither rejected nor signed.
  const header = Object.fromEntries([...members].filter(([key]) => key !== 'chunks' && key !== 'signature'));
  if (typeof header.format !== 'string') {
    throw new AppError('bundle-unrecognized', 'The JSON object has no format string');
  }
  if (header.format !== BUNDLE_FORMAT) {
    const actual = JSON.stringify(header.format.slice(0, 40));
    throw new AppError('bundle-unknown-format', `format must be "${BUNDLE_FORMAT}" (was ${actual})`);
  }
  if (signature === undefined) throw new AppError('bundle-unsigned', 'signature is missing');
  if (chunks === undefined) throw new AppError('bundle-missing-field', 'chunks is missing');
  if (!Array.isArray(chunks)) throw new AppError('bundle-invalid-field', 'chunks must be an array');
  return {
    header: validateBundlePart(bundleHeaderSchema, header, ''),
    signature: validateBundlePart(bundleSignatureSchema, signature, 'signature'),
  };
}

function validateReferences(header: BundleHeader, chunkCountsBySourceId: ReadonlyMap<string, number>): void {
  const sourceIds = new Set(header.sources.map((source) => source.id));
  if (sourceIds.size < header.sources.length) {
    throw new AppError('bundle-invalid-field', 'sources[].id must be unique');
  }
  if ([...chunkCountsBySourceId.keys()].some((sourceId) => !sourceIds.has(sourceId))) {
    throw new AppError('bundle-invalid-field', 'chunks[].sourceId must be the id of a listed source');
  }
}

export function checkSignature(
  crypto: BundleCrypto,
  unsigned: UnsignedBundle,
  signature: BundleSignature,
): void {
  const publicKey = decodeBase64(signature.publicKey);
  if (crypto.computeSha256(publicKey) !== signature.fingerprint) {
    throw new AppError('bundle-fingerprint-mismatch', 'signature.fingerprint is not SHA-256(publicKey)');
  }
  if (!crypto.verifySignature(unsigned.bytes, decodeBase64(signature.sig), publicKey)) {
    throw new AppError('bundle-signature-invalid', 'signature.sig does not match the canonical content');
  }
}
