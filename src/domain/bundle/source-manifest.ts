import type { BundleChunk, BundleSource } from './bundle-schema';
import type { ByteRange } from './canonical-bundle';

// 64 bits. Two of 50,000 different chunks share a prefix with a probability below 1e-10.
const HASH_PREFIX_LENGTH = 16;

export const CITATION_FIELDS = ['citationLabel', 'title', 'authors', 'year', 'publisher'] as const;
export type CitationField = (typeof CITATION_FIELDS)[number];

/** What a version diff compares of one source. The chunk lists are parallel and in document order. */
export interface SourceSnapshot extends Pick<BundleSource, CitationField> {
  sourceId: string;
  /** The concatenated `getHashPrefix` of each chunk. */
  chunkHashes: string;
  chunkWeights: number[];
}

/** A snapshot that also locates each chunk in its bundle file. */
export interface SourceManifest extends SourceSnapshot {
  /** Of the first chunk. Each further chunk follows one comma. */
  byteOffset: number;
  chunkByteCounts: number[];
}

export interface SnapshotChunk {
  contentHash: string;
  weight: number;
}

export function getHashPrefix(contentHash: string): string {
  return contentHash.slice(0, HASH_PREFIX_LENGTH);
}

export function getChunkHash(snapshot: SourceSnapshot, chunkIndex: number): string {
  return snapshot.chunkHashes.slice(chunkIndex * HASH_PREFIX_LENGTH, (chunkIndex + 1) * HASH_PREFIX_LENGTH);
}

export function getChunkByteRange(manifest: SourceManifest, chunkIndex: number): ByteRange {
  let { byteOffset } = manifest;
  for (let index = 0; index < chunkIndex; index += 1) byteOffset += manifest.chunkByteCounts[index] + 1;
  return { byteOffset, byteCount: manifest.chunkByteCounts[chunkIndex] };
}

export function createSourceSnapshot(source: BundleSource, chunks: readonly SnapshotChunk[]): SourceSnapshot {
  const { id, citationLabel, title, authors, year, publisher } = source;
  return {
    sourceId: id,
    citationLabel,
    title,
    authors,
    year,
    publisher,
    chunkHashes: chunks.map((chunk) => getHashPrefix(chunk.contentHash)).join(''),
    chunkWeights: chunks.map((chunk) => chunk.weight),
  };
}

/** Collects the chunks of one bundle in file order. */
export class ManifestBuilder {
  private readonly chunksBySourceId = new Map<string, (SnapshotChunk & ByteRange)[]>();

  addChunk(
    { sourceId, weight }: BundleChunk,
    contentHash: string,
    { byteOffset, byteCount }: ByteRange,
  ): void {
    const chunks = this.chunksBySourceId.get(sourceId) ?? [];
    chunks.push({ contentHash, weight, byteOffset, byteCount });
    this.chunksBySourceId.set(sourceId, chunks);
  }

  /** Returns a manifest for each of `sources` that has chunks. */
  createManifests(sources: readonly BundleSource[]): SourceManifest[] {
    return sources.flatMap((source) => {
      const chunks = this.chunksBySourceId.get(source.id);
      if (!chunks) return [];
      return {
        ...createSourceSnapshot(source, chunks),
        byteOffset: chunks[0].byteOffset,
        chunkByteCounts: chunks.map((chunk) => chunk.byteCount),
      };
    });
  }
}
