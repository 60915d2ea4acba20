const GROUPS_PER_LINE = 4;

function splitIntoGroups(hex: string): string[] {
  return hex.match(/.{1,4}/g) ?? [];
}

/** Returns the start of `fingerprint` as lines like "7F3A 91C2 0B5E D844". */
export function formatFingerprint(fingerprint: string, lineCount: number): string {
  const groups = splitIntoGroups(fingerprint.toUpperCase());
  return Array.from({ length: lineCount }, (_, line) =>
    groups.slice(line * GROUPS_PER_LINE, (line + 1) * GROUPS_PER_LINE).join(' '),
  ).join('\n');
}

/** For example "c41e 77b0 … 9a2f". */
export function formatShortHash(sha256: string): string {
  const groups = splitIntoGroups(sha256);
  return `${groups[0]} ${groups[1]} … ${groups.at(-1)}`;
}
