const nameCollator = new Intl.Collator('en', { numeric: true });

/** Compares digits as numbers, so that "Bin 2" precedes "Bin 10". */
export function compareByName(left: { name: string }, right: { name: string }): number {
  return nameCollator.compare(left.name, right.name);
}
