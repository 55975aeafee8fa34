import { createInvite, joinTeam } from '../services/invites';
import { getTeam, leaveTeam, removeMember } from '../services/members';
import { reloadAccount, type RouteContext } from './route-context';

export function addTeamRoutes(context: RouteContext): void {
  const { addRoute, store } = context;

  addRoute('getTeam', ({ caller }) => getTeam(store, caller));
  addRoute('removeMember', ({ caller, params }) => removeMember(store, caller, params.uid));
  addRoute('createInvite', ({ caller }) => createInvite(store, caller));

  addRoute('joinTeam', async ({ caller, body }) => {
    await joinTeam(store, caller, body.code);
    return reloadAccount(context, caller);
  });

  addRoute('leaveTeam', async ({ caller }) => {
    await leaveTeam(store, caller);
    return reloadAccount(context, caller);
  });
}
