import { delay } from 'es-toolkit';

const SLICE_DURATION_MS = 50;

/** Maps items, and yields the JavaScript thread after each time slice so that the scale's readings are handled. */
export async function mapInTimeSlices<Item, Result>(
  items: Iterable<Item>,
  transformItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceStartMs = performance.now();
  for (const item of items) {
    results.push(transformItem(item));
    if (performance.now() - sliceStartMs >= SLICE_DURATION_MS) {
      await delay(0);
      sliceStartMs = performance.now();
    }
  }
  return results;
}
