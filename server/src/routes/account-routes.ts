import { buildAccount, deleteAccount } from '../services/accounts';
import { claimBackupDevice, reopenOwnFarm, switchFarm } from '../services/devices';
import { reloadAccount, type RouteContext } from './route-context';

export function addAccountRoutes(context: RouteContext): void {
  const { addRoute, store, salesContact } = context;

  addRoute('getAccount', async ({ caller }) => buildAccount(caller, salesContact));
  addRoute('deleteAccount', ({ caller }) => deleteAccount(store, caller));

  addRoute('claimBackupDevice', async ({ caller }) => {
    await claimBackupDevice(store, caller);
    return reloadAccount(context, caller);
  });

  addRoute('switchFarm', async ({ caller }) => {
    await switchFarm(store, caller);
    return reloadAccount(context, caller);
  });

  addRoute('reopenOwnFarm', async ({ caller }) => {
    await reopenOwnFarm(store, caller);
    return reloadAccount(context, caller);
  });
}
