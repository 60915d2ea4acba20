export const MIN_WEIGHT = 0;
export const MAX_WEIGHT = 3;
export const WEIGHT_STEP = 0.5;
export const DEFAULT_WEIGHT = 1;

export interface WeightedSection {
  id: string;
  parentId: string | null;
  included: boolean;
  weight: number;
}

export function isValidWeight(weight: number): boolean {
  return weight >= MIN_WEIGHT && weight <= MAX_WEIGHT && Number.isInteger(weight / WEIGHT_STEP);
}

/**
 * Maps each section id to the product of its weight and all ancestor weights, or to 0 if the section is not
 * included. An ancestor that is not included contributes its weight like any other. `sections` may be in any order.
 */
export function getEffectiveWeights(sections: readonly WeightedSection[]): Map<string, number> {
  const sectionsById = new Map(sections.map((section) => [section.id, section]));
  const products = new Map<string, number>();

  function getProduct(section: WeightedSection): number {
    let product = products.get(section.id);
    if (product === undefined) {
      const parent = section.parentId === null ? undefined : sectionsById.get(section.parentId);
      product = parent ? section.weight * getProduct(parent) : section.weight;
      products.set(section.id, product);
    }
    return product;
  }

  return new Map(sections.map((section) => [section.id, section.included ? getProduct(section) : 0]));
}

/**
 * Returns the new weight of each selected section. Weights multiply down the tree, so a section below another
 * selected one gets the default weight, and `weight` applies to it once. Parents must precede their children.
 */
export function distributeWeight(
  sections: readonly Pick<WeightedSection, 'id' | 'parentId'>[],
  selectedIds: ReadonlySet<string>,
  weight: number,
): Map<string, number> {
  const weights = new Map<string, number>();
  const coveredIds = new Set<string | null>();
  for (const { id, parentId } of sections) {
    const hasSelectedAncestor = coveredIds.has(parentId);
    if (selectedIds.has(id)) weights.set(id, hasSelectedAncestor ? DEFAULT_WEIGHT : weight);
    if (selectedIds.has(id) || hasSelectedAncestor) coveredIds.add(id);
  }
  return weights;
}
