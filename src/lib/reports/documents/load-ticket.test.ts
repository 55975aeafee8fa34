import { findLoad } from '@/db/repositories/loads';

import { insertField, insertTruck, openTestFarmData } from '../../../../tests/support/records';
import { getDocumentText, insertCornLoads, MARKUP_NAME } from '../../../../tests/support/reports';
import { createLoadTicket } from './load-ticket';

/** Returns the ticket of the first of loads. */
async function createTicket([values, ...otherLoads], unit = 'lb') {
  const farmData = await openTestFarmData();
  const load = await farmData.write(async (scope) => {
    await insertField(scope, { id: 'north' });
    await insertField(scope, { id: 'south', name: 'Creek Bottom' });
    await insertTruck(scope, { id: 'red' });
    await insertCornLoads(scope, [{ id: 'load', ...values }, ...otherLoads]);
    return findLoad(scope, 'load');
  });
  return createLoadTicket(load, farmData.catalog.getState(), unit);
}

test('states the weight in the given unit, with bushels, moisture and dry bushels', async () => {
  const text = getDocumentText(await createTicket([{ moisturePct: 32 }], 'kg'));
  expect(text).toContain('Net weight 12,701 kg Bushels 500.0 Moisture 32.0% Dry bushels 400.0');
});

test('identifies the load by number, time, field and truck', async () => {
  const text = getDocumentText(await createTicket([{ loadNumber: 312, truckId: 'red' }]));
  expect(text).toMatch(/Load ticket 312 Oct 14, 2026 · 12:00 PM My farm .* Field North 80 Crop Corn Truck Red semi/);
});

test('states no dry bushels without a moisture', async () => {
  expect(getDocumentText(await createTicket([{}]))).toContain('Moisture — Dry bushels —');
});

test('marks a part as split without naming the field of the other part', async () => {
  const part = { parentTransactionId: 'load', weightLb: 2000, measuredWeightLb: null, fieldId: 'south' };
  const text = getDocumentText(await createTicket([{ measuredWeightLb: 30_000 }, part]));
  expect(text).toContain('Weight source Split from 30,000 lb');
  expect(text).not.toContain('Creek Bottom');
});

test('keeps markup in notes as text', async () => {
  expect(getDocumentText(await createTicket([{ notes: MARKUP_NAME }]))).toContain(MARKUP_NAME);
});

test('has no script and no remote resource', async () => {
  expect((await createTicket([{ notes: MARKUP_NAME }])).html).not.toMatch(/<script|src=|href=|url\(|@import/);
});
