import canonicalize from 'canonicalize';
import type { BundleChunk, BundleHeader, BundleSignature } from './bundle-schema';

// RFC 8785 (https://www.rfc-editor.org/rfc/rfc8785) sorts a bundle's members as
// chunks, corpus, embeddingModel, format, signature, sources.

/** The canonical UTF-8 form of a bundle without its signature member: the message that is signed. */
export interface UnsignedBundle {
  bytes: Uint8Array;
  /** Where the signature member belongs in `bytes`. */
  signatureOffset: number;
}

export interface ByteRange {
  byteOffset: number;
  byteCount: number;
}

const CHUNKS_PREFIX = '{"chunks":[';
const textEncoder = new TextEncoder();

/** The size of the signature member with its comma. Every value in it has a fixed length. */
export const SIGNATURE_BYTE_COUNT = serializeMember('signature', {
  alg: 'Ed25519',
  publicKey: 'A'.repeat(44),
  fingerprint: '0'.repeat(64),
  sig: 'A'.repeat(88),
}).length;

function serializeMember(key: string, value: unknown): string {
  return `,"${key}":${canonicalize(value)}`;
}

/**
 * Equals `canonicalize(chunk)` for a valid chunk: with sorted keys, JSON.stringify is RFC 8785. The library
 * also loops over every character in JavaScript, which is too slow for the bulk of a bundle without a JIT.
 */
export function serializeChunk(chunk: BundleChunk): string {
  const { embedding, heading, id, locator, sourceId, text, weight } = chunk;
  return JSON.stringify({ embedding, heading, id, locator, sourceId, text, weight });
}

function serializeHeader(header: BundleHeader): [beforeSignature: string, afterSignature: string] {
  const members = (['corpus', 'embeddingModel', 'format'] as const).map((key) =>
    serializeMember(key, header[key]),
  );
  return [`]${members.join('')}`, `${serializeMember('sources', header.sources)}}`];
}

/** Returns the size of an unsigned bundle whose `chunkCount` serialized chunks total `chunkByteCount`. */
export function measureUnsignedBundle(
  header: BundleHeader,
  chunkCount: number,
  chunkByteCount: number,
): number {
  const commaCount = Math.max(0, chunkCount - 1);
  const headerByteCount = textEncoder.encode(serializeHeader(header).join('')).length;
  return CHUNKS_PREFIX.length + chunkByteCount + commaCount + headerByteCount;
}

/** Returns the consecutive parts of the bundle file, which is the canonical form of the signed bundle. */
export function getBundleFileParts(unsigned: UnsignedBundle, signature: BundleSignature): Uint8Array[] {
  return [
    unsigned.bytes.subarray(0, unsigned.signatureOffset),
    textEncoder.encode(serializeMember('signature', signature)),
    unsigned.bytes.subarray(unsigned.signatureOffset),
  ];
}

/**
 * Serializes validated parts chunk by chunk into one buffer. Pass the exact size where it is known: the
 * phone's signing library makes an additional copy of a message that does not fill its buffer.
 */
export class UnsignedBundleBuilder {
  private buffer: Uint8Array;
  private byteCount = 0;
  private hasChunks = false;

  constructor(expectedByteCount: number) {
    this.buffer = new Uint8Array(expectedByteCount);
    this.appendText(CHUNKS_PREFIX);
  }

  /** Returns the chunk's range, which is the same in the bundle file. */
  appendChunk(chunk: BundleChunk): ByteRange {
    if (this.hasChunks) this.appendText(',');
    this.hasChunks = true;
    const byteOffset = this.byteCount;
    this.appendText(serializeChunk(chunk));
    return { byteOffset, byteCount: this.byteCount - byteOffset };
  }

  finishBundle(header: BundleHeader): UnsignedBundle {
    const [beforeSignature, afterSignature] = serializeHeader(header);
    this.appendText(beforeSignature);
    const signatureOffset = this.byteCount;
    this.appendText(afterSignature);
    return { bytes: this.buffer.subarray(0, this.byteCount), signatureOffset };
  }

  private appendText(text: string): void {
    const bytes = textEncoder.encode(text);
    const requiredByteCount = this.byteCount + bytes.length;
    if (requiredByteCount > this.buffer.length) {
      const largerBuffer = new Uint8Array(Math.ceil(requiredByteCount * 1.25));
      largerBuffer.set(this.buffer);
      this.buffer = largerBuffer;
    }
    this.buffer.set(bytes, this.byteCount);
    this.byteCount = requiredByteCount;
  }
}
