import { FakeBilling } from './fake-billing';

export function createProStandIns() {
  return { storeBilling: new FakeBilling(), privacyPolicyUrl: 'https://example.com/privacy' };
}
