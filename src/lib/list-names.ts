import { nameSchema } from '@cartload/domain/entities/common';
import type { ListItem } from '@cartload/domain/entities/lists';

/** Returns a key that is equal for names that differ only in case, spacing, apostrophe style or Unicode form. */
export function getNameKey(name: string): string {
  return name.normalize('NFKC').trim().replace(/\s+/g, ' ').replace(/’/g, "'").toLowerCase();
}

export function findByName<Item extends { name: string }>(items: Item[], name: string): Item | null {
  const nameKey = getNameKey(name);
  return items.find((item) => getNameKey(item.name) === nameKey) ?? null;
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
