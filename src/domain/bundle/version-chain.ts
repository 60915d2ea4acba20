import { AppError } from '../errors/app-error';

export interface ChainEntry {
  version: number;
  sha256: string;
  previousSha256: string | null;
}

/** `unknown`: the version before it is not among the entries, so the link cannot be checked. */
export type ChainLink = 'intact' | 'broken' | 'unknown';

/** Checks the link from `entry` to the version before it. */
export function checkChainLink(entry: ChainEntry, entries: readonly ChainEntry[]): ChainLink {
  if (entry.version === 1) return entry.previousSha256 === null ? 'intact' : 'broken';
  const previous = entries.find(({ version }) => version === entry.version - 1);
  if (!previous) return 'unknown';
  return entry.previousSha256 === previous.sha256 ? 'intact' : 'broken';
}

/**
 * Returns the `candidates` that extend the chain of `knownEntries`, newest first. A candidate belongs to the
 * corpus if a hash links it to another version or it has a known source id, which allows gaps in the chain.
 */
export function selectNewVersions<Candidate extends ChainEntry & { sourceIds: readonly string[] }>(
  knownEntries: readonly ChainEntry[],
  knownSourceIds: readonly string[],
  candidates: readonly Candidate[],
): Candidate[] {
  const entries = [...knownEntries];
  const sourceIds = new Set(knownSourceIds);
  const newCandidates: Candidate[] = [];
  for (const candidate of [...candidates].sort((left, right) => left.version - right.version)) {
    if (entries.some(({ sha256 }) => sha256 === candidate.sha256)) continue;
    const isLinked = entries.some(
      ({ sha256, previousSha256 }) =>
        sha256 === candidate.previousSha256 || previousSha256 === candidate.sha256,
    );
    if (!isLinked && !candidate.sourceIds.some((id) => sourceIds.has(id))) {
      const message = `Version ${candidate.version} shares no hash link and no source id with the corpus`;
      throw new AppError('bundle-other-corpus', message);
    }
    if (hasConflict(candidate, entries)) {
      const message = `Version ${candidate.version} (${candidate.sha256}) contradicts a recorded version`;
      throw new AppError('bundle-chain-conflict', message);
    }
    entries.push(candidate);
    for (const id of candidate.sourceIds) sourceIds.add(id);
    newCandidates.unshift(candidate);
  }
  return newCandidates;
}

function hasConflict(candidate: ChainEntry, entries: readonly ChainEntry[]): boolean {
  const next = entries.find(({ version }) => version === candidate.version + 1);
  return (
    entries.some(({ version }) => version === candidate.version) ||
    checkChainLink(candidate, entries) === 'broken' ||
    (next !== undefined && checkChainLink(next, [candidate]) === 'broken')
  );
}
