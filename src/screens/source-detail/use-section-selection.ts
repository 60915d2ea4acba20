import { useState } from 'react';
import { setMembership } from '../section-tree/set-membership';

export interface SectionSelection {
  isActive: boolean;
  selectedIds: string[];
  isSelected: (index: number) => boolean;
  setSelected: (indexes: readonly number[], isSelected: boolean) => void;
  start: () => void;
  stop: () => void;
}

/** Holds the multi-select mode of the section list. */
export function useSectionSelection(sections: readonly { id: string }[]): SectionSelection {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const isSelected = (index: number): boolean => ids?.has(sections[index].id) ?? false;
  return {
    isActive: ids !== null,
    selectedIds: sections.filter((_, index) => isSelected(index)).map((section) => section.id),
    isSelected,
    setSelected: (indexes, isMember) => {
      const changedIds = indexes.map((index) => sections[index].id);
      setIds((current) => setMembership(current ?? new Set(), changedIds, isMember));
    },
    start: () => setIds(new Set()),
    stop: () => setIds(null),
  };
}
