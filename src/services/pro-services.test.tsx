import { Platform } from 'react-native';

import { createProServices } from './pro-services';

jest.mock('expo', () => ({ requireNativeModule: (moduleName) => ({ moduleName }) }));

test('loads the StoreKit module only on iOS', () => {
  const expected = Platform.OS === 'ios' ? { moduleName: 'CartloadStoreKit' } : null;
  expect(createProServices().storeBilling).toEqual(expected);
});
