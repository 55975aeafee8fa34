import { DEV_SERVER_PORT } from '../test-logins';
import { FakeGoogleSignIn } from './fake-google-sign-in';
import { FakeNetwork } from './fake-network';
import { MemoryStorage } from './memory-storage';

export function createAccountStandIns() {
  const network = new FakeNetwork();
  return {
    apiUrl: `http://localhost:${DEV_SERVER_PORT}`,
    fetch: network.fetch,
    network,
    secureStorage: new MemoryStorage(),
    deviceName: 'Cab tablet',
    googleSignIn: new FakeGoogleSignIn(),
  };
}
