import { compareLabels } from '@/domain/text';

/** Returns a copy of `items` in the natural order of their labels. */
export function sortByLabel<Item>(items: Item[], getLabel: (item: Item) => string): Item[] {
  return [...items].sort((first, second) => compareLabels(getLabel(first), getLabel(second)));
}
