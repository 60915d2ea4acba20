import { useMemo, useState } from 'react';
import type { TreeNode } from '../../domain/sections/section-keys';
import { getParentIndexes, getTreeRows, type TreeRow } from '../../domain/sections/section-tree';
import { setMembership } from './set-membership';

export interface SectionTree {
  rows: TreeRow[];
  sectionCount: number;
  filter: string;
  setFilter: (filter: string) => void;
  toggleCollapsed: (index: number) => void;
  /** Null if no section has children. */
  isAllCollapsed: boolean | null;
  toggleAllCollapsed: () => void;
  /** The indexes that "Select all" covers: the filter's matches, or else every section. */
  getSelectableIndexes: () => number[];
}

/** Holds the collapse and filter state of a section list. */
export function useSectionTree(sections: readonly TreeNode[]): SectionTree {
  const [filter, setFilter] = useState('');
  const [collapsedIndexes, setCollapsedIndexes] = useState<ReadonlySet<number>>(new Set());
  const parentIndexes = useMemo(() => getParentIndexes(sections), [sections]);
  const rows = useMemo(
    () => getTreeRows(sections, collapsedIndexes, filter),
    [sections, collapsedIndexes, filter],
  );
  const isAllCollapsed = parentIndexes.size === 0 ? null : rows.every((row) => row.isExpanded !== true);

  return {
    rows,
    sectionCount: sections.length,
    filter,
    setFilter,
    toggleCollapsed: (index) =>
      setCollapsedIndexes((indexes) => setMembership(indexes, [index], !indexes.has(index))),
    isAllCollapsed,
    toggleAllCollapsed: () => setCollapsedIndexes(isAllCollapsed ? new Set() : parentIndexes),
    getSelectableIndexes: () => getTreeRows(sections, new Set(), filter).map((row) => row.index),
  };
}
