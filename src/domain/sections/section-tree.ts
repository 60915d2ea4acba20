import { foldFilterText } from '../text/filter-text';
import type { TreeNode } from './section-keys';

export interface TreeRow {
  /** Index in the list of all sections. */
  index: number;
  depth: number;
  /** Null for a section without children, and for every row of a filtered tree. */
  isExpanded: boolean | null;
}

/** Returns the indexes of the sections that have children. */
export function getParentIndexes(sections: readonly TreeNode[]): Set<number> {
  return new Set(sections.flatMap((section) => section.parentIndex ?? []));
}

/** Returns `index` and the indexes of its descendants. `sections` must be in document order. */
export function getSubtreeIndexes(sections: readonly TreeNode[], index: number): number[] {
  const indexes = [index];
  for (let next = index + 1; next < sections.length && (sections[next].parentIndex ?? -1) >= index; next++) {
    indexes.push(next);
  }
  return indexes;
}

/** Returns the rows that are not below a collapsed section or, given a `filter`, those whose heading contains it. */
export function getTreeRows(
  sections: readonly TreeNode[],
  collapsedIndexes: ReadonlySet<number>,
  filter: string,
): TreeRow[] {
  const foldedFilter = foldFilterText(filter.trim());
  if (foldedFilter !== '') {
    return sections.flatMap(({ heading }, index) =>
      foldFilterText(heading).includes(foldedFilter) ? { index, depth: 0, isExpanded: null } : [],
    );
  }

  const parentIndexes = getParentIndexes(sections);
  const rowsByIndex = new Map<number, TreeRow>();
  sections.forEach(({ parentIndex }, index) => {
    const parentRow = parentIndex === null ? null : rowsByIndex.get(parentIndex);
    if (parentRow !== null && !parentRow?.isExpanded) return;
    rowsByIndex.set(index, {
      index,
      depth: parentRow ? parentRow.depth + 1 : 0,
      isExpanded: parentIndexes.has(index) ? !collapsedIndexes.has(index) : null,
    });
  });
  return [...rowsByIndex.values()];
}
