import type { ChunkChanges, ChunkLayout, NewChunk } from '../../db/queries/section-chunks';

/** Returns a value that changes with every boundary edit and exclusion, but not with embedding. */
export function getLayoutVersion(chunks: readonly ChunkLayout[]): string {
  return chunks.map((chunk) => `${chunk.id}:${chunk.lastParagraphOrdinal}:${Number(chunk.excluded)}`).join();
}

function hasSameLayout(storedChunk: ChunkLayout, newChunk: NewChunk): boolean {
  return (
    storedChunk.ordinal === newChunk.ordinal &&
    storedChunk.firstParagraphOrdinal === newChunk.firstParagraphOrdinal &&
    storedChunk.lastParagraphOrdinal === newChunk.lastParagraphOrdinal &&
    storedChunk.excluded === newChunk.excluded
  );
}

/** Matches the chunks of one section by text. Among equal texts, a chunk that stays in place has priority. */
export function diffChunks(
  storedChunks: readonly ChunkLayout[],
  newChunks: readonly NewChunk[],
): ChunkChanges {
  const getPositionKey = (chunk: ChunkLayout | NewChunk): string =>
    `${chunk.firstParagraphOrdinal}:${chunk.contentHash}`;
  const newPositionKeys = new Set(newChunks.map(getPositionKey));
  const unmovedChunks = new Map<string, ChunkLayout>();
  const otherChunksByHash = new Map<string, ChunkLayout[]>();
  for (const chunk of storedChunks) {
    if (newPositionKeys.has(getPositionKey(chunk))) unmovedChunks.set(getPositionKey(chunk), chunk);
    else
      otherChunksByHash.set(chunk.contentHash, [...(otherChunksByHash.get(chunk.contentHash) ?? []), chunk]);
  }

  const updatedChunks: ChunkLayout[] = [];
  const insertedChunks: NewChunk[] = [];
  for (const chunk of newChunks) {
    const match =
      unmovedChunks.get(getPositionKey(chunk)) ?? otherChunksByHash.get(chunk.contentHash)?.shift();
    if (!match) insertedChunks.push(chunk);
    else if (!hasSameLayout(match, chunk))
      updatedChunks.push({ ...chunk, id: match.id, status: match.status });
  }
  const deletedIds = [...otherChunksByHash.values()].flat().map((chunk) => chunk.id);
  return { deletedIds, updatedChunks, insertedChunks };
}
