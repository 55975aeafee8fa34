import { nameSchema } from '@cartload/domain/entities/common';
import type { ListItem } from '@cartload/domain/entities/lists';
import { deburr } from 'es-toolkit';

/** Returns a key that is equal for names that differ only in case, spacing, apostrophe style or Unicode form. */
export function getNameKey(name: string): string {
  return name.normalize('NFKC').trim().replace(/\s+/g, ' ').replace(/’/g, "'").toLowerCase();
}

export function findByName<Item extends { name: string }>(items: Item[], name: string): Item | null {
  const nameKey = getNameKey(name);
  return items.find((item) => getNameKey(item.name) === nameKey) ?? null;
}

/** Groups the items whose names have the same key, in order of first appearance. */
export function groupByName<Item>(items: Item[], getName: (item: Item) => string): [Item, ...Item[]][] {
  const groups = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const nameKey = getNameKey(getName(item));
    const group = groups.get(nameKey);
    if (group) group.push(item);
    else groups.set(nameKey, [item]);
  }
  return [...groups.values()];
}

/** Returns the items whose name contains searchText, ignoring accents and everything that getNameKey ignores. */
export function searchByName<Item extends { name: string }>(items: Item[], searchText: string): Item[] {
  const searchKey = deburr(getNameKey(searchText));
  return items.filter((item) => deburr(getNameKey(item.name)).includes(searchKey));
}

/** nameSchema, plus a check that none of otherItems has the same name. */
export function createUniqueNameSchema(otherItems: ListItem[]) {
  return nameSchema.superRefine((name, context) => {
    const duplicate = findByName(otherItems, name);
    if (!duplicate) return;
    context.addIssue(
      duplicate.archived
        ? `“${duplicate.name}” is archived. Restore it, or choose another name.`
        : `“${duplicate.name}” already exists. Choose another name.`,
    );
  });
}
