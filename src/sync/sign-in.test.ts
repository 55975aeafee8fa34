import { MissingSettingError } from '@/services/missing-setting-error';

import { createNodeServices } from '../../dev/node/create-node-services';
import { startDevice, stopDevices } from '../../tests/support/sync';

afterEach(stopDevices);

test('a build without apiUrl reports its configuration before it opens Google', async () => {
  const { signInFlow, services } = await startDevice({ ...createNodeServices(), apiUrl: '' });
  const requestIdToken = jest.spyOn(services.googleSignIn, 'requestIdToken').mockResolvedValue(null);
  await signInFlow.signInWithGoogle();
  expect(signInFlow.attempt.getState().failure).toBe('configuration');
  expect(requestIdToken).not.toHaveBeenCalled();
});

test('a build without a Google client id reports its configuration', async () => {
  const { signInFlow, services } = await startDevice(createNodeServices());
  const error = new MissingSettingError('EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID');
  jest.spyOn(services.googleSignIn, 'requestIdToken').mockRejectedValue(error);
  await signInFlow.signInWithGoogle();
  expect(signInFlow.attempt.getState().failure).toBe('configuration');
});
