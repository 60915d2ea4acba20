import type { Checkpoint } from '../checkpoint';
import type { ParsedSection } from '../parsed-document';
import { detectNoise } from '../text/noise-detection';
import type { NoiseKind } from '../text/noise-headings';

// The children of an index are its letters, and those of a licence its clauses. A contents or copyright page
// can be the parent of real chapters.
const INHERITED_KINDS: readonly NoiseKind[] = ['index', 'references', 'licence'];

/** Maps the index of each section that looks like boilerplate to its kind. */
export async function findNoiseSections(
  sections: readonly ParsedSection[],
  checkpoint: Checkpoint,
): Promise<Map<number, NoiseKind>> {
  const kindsByIndex = new Map<number, NoiseKind>();
  for (const [index, section] of sections.entries()) {
    const parentKind = section.parentIndex === null ? undefined : kindsByIndex.get(section.parentIndex);
    const kind = parentKind && INHERITED_KINDS.includes(parentKind) ? parentKind : detectNoise(section);
    if (kind !== null) kindsByIndex.set(index, kind);
    await checkpoint();
  }
  return kindsByIndex;
}
