import { getLiveCarts, saveLiveReading } from '../services/live-carts';
import { acknowledgeCartSettings, changeCartSettings } from '../services/remote-settings';
import type { RouteContext } from './route-context';

export function addCartRoutes({ addRoute, store }: RouteContext): void {
  addRoute('getLiveCarts', ({ caller }) => getLiveCarts(store, caller));
  addRoute('putLiveReading', ({ caller, params, body }) => saveLiveReading(store, caller, params.id, body));
  addRoute('changeCartSettings', ({ caller, params, body }) => changeCartSettings(store, caller, params.id, body));
  addRoute('acknowledgeCartSettings', ({ caller, params, body }) =>
    acknowledgeCartSettings(store, caller, params.id, body.version),
  );
}
