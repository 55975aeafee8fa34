import { recordGrant, recordPurchase } from '../services/billing';
import { reloadAccount, type RouteContext } from './route-context';

export function addBillingRoutes(context: RouteContext): void {
  const { addRoute, store, receiptVerifier } = context;

  addRoute('submitReceipt', async ({ caller, body }) => {
    await recordPurchase(store, caller, await receiptVerifier.verifyTransaction(body.signedTransaction));
    return reloadAccount(context, caller);
  });

  addRoute('receiveAppStoreNotification', async ({ body }) => {
    const grant = await receiptVerifier.verifyNotification(body.signedPayload);
    if (grant) await recordGrant(store, grant);
  });
}
