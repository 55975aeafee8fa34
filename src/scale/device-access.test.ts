import { startScaleDevice } from '../../tests/support/scale';

beforeEach(() => jest.useFakeTimers());

test('reads the location permission again when the app returns to the foreground', async () => {
  const { services, deviceAccess } = await startScaleDevice();
  jest.spyOn(services.location, 'getPermission').mockResolvedValue('denied');
  services.backgroundExecution.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(deviceAccess.state.getState().locationPermission).toBe('denied');
});

test.each([
  [{ permission: 'undetermined' }, []],
  [{ permission: 'denied' }, ['app']],
  [{ isEnabled: false }, ['location']],
])('requestLocation in the state %j opens the settings pages %j', async (locationState, expectedPages) => {
  const { services, deviceAccess } = await startScaleDevice();
  services.location.state.setState(locationState);
  await deviceAccess.refresh();
  await deviceAccess.requestLocation();
  expect(services.systemSettings.openedPages).toEqual(expectedPages);
});
