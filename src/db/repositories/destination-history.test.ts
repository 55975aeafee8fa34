import { range } from 'es-toolkit';

import { insertTransaction, insertTransfer, openTestFarmData } from '../../../tests/support/records';
import { getHistoryPage } from './destination-history';

async function listPages(seed) {
  const farmData = await openTestFarmData();
  await farmData.write(seed);
  const pages = [];
  let cursor = null;
  do {
    const page = await farmData.read((scope) => getHistoryPage(scope, 'bin', cursor));
    pages.push(page.entries);
    cursor = page.nextCursor;
  } while (cursor);
  return pages;
}

test('interleaves loads and transfers, latest first, with a negative change for a transfer out', async () => {
  const [entries] = await listPages(async (scope) => {
    await insertTransfer(scope, { toDestinationId: 'bin', amountLb: 100, at: '2025-10-01T00:00:00.000Z' });
    await insertTransaction(scope, { destinationId: 'bin', weightLb: 200, recordedAt: '2026-10-02T00:00:00.000Z' });
    await insertTransfer(scope, { fromDestinationId: 'bin', amountLb: 300, at: '2026-10-03T00:00:00.000Z' });
  });
  expect(entries.map((entry) => entry.changeLb)).toEqual([-300, 200, 100]);
});

test('lists each entry once when entries with one timestamp span several pages', async () => {
  const at = '2026-10-14T12:00:00.000Z';
  const pages = await listPages(async (scope) => {
    for (const index of range(60)) {
      await insertTransaction(scope, { id: `${index}-load`, destinationId: 'bin', recordedAt: at });
      await insertTransfer(scope, { id: `${index}-transfer`, fromDestinationId: 'bin', at });
    }
  });
  expect(pages.map((entries) => entries.length)).toEqual([50, 50, 20]);
  expect(new Set(pages.flat().map((entry) => entry.id)).size).toBe(120);
});
