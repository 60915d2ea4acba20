export interface TreeNode {
  heading: string;
  /** Index of the parent, which precedes its children. */
  parentIndex: number | null;
}

/**
 * Returns a key for each section that survives a change of extraction settings: its heading path, in which
 * siblings with the same heading are numbered.
 */
export function getSectionKeys(sections: readonly TreeNode[]): string[] {
  const keys: string[] = [];
  const occurrenceCounts = new Map<string, number>();
  for (const { heading, parentIndex } of sections) {
    const path = `${parentIndex === null ? '' : keys[parentIndex]}/${JSON.stringify(heading)}`;
    const occurrence = occurrenceCounts.get(path) ?? 0;
    occurrenceCounts.set(path, occurrence + 1);
    keys.push(`${path}${occurrence}`);
  }
  return keys;
}

/** Adds `parentIndex` to stored sections, which must be all those of one source in document order. */
export function addParentIndexes<Section extends { id: string; parentId: string | null }>(
  sections: readonly Section[],
): (Section & { parentIndex: number | null })[] {
  const indexesById = new Map<string | null, number>(sections.map(({ id }, index) => [id, index]));
  return sections.map((section) => ({ ...section, parentIndex: indexesById.get(section.parentId) ?? null }));
}
