import { insertDestination, insertTransfer, openTestFarmData } from '../../../tests/support/records';
import { deleteUnusedListItem } from './list-items';
import { setTransferDeleted } from './transfers';

test('restoring a transfer restores its deleted destination as archived', async () => {
  const farmData = await openTestFarmData();
  await farmData.write(async (scope) => {
    await insertDestination(scope, { id: 'bin' });
    await insertTransfer(scope, { id: 'opening', toDestinationId: 'bin' });
    await setTransferDeleted(scope, { id: 'opening', deleted: true });
    await deleteUnusedListItem(scope, 'destinations', 'bin');
  });

  await farmData.write((scope) => setTransferDeleted(scope, { id: 'opening', deleted: false }));

  expect(farmData.catalog.getState().destinations).toMatchObject([{ id: 'bin', archived: true }]);
});
