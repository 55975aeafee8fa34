import { mergeAdvertisement } from './nearby-scales';

const DEVICE = { id: 'a', name: 'Brent', rssiDbm: -60, hasKnownService: true };

function mergeAll(...devices) {
  return devices.reduce(mergeAdvertisement, []);
}

test('omits a device with neither a name nor a known service', () => {
  expect(mergeAll({ ...DEVICE, name: null, hasKnownService: false })).toEqual([]);
});

test('keeps the name and the service when a later advertisement omits them', () => {
  expect(mergeAll(DEVICE, { id: 'a', name: null, rssiDbm: -90, hasKnownService: false })).toEqual([
    { id: 'a', name: 'Brent', signalStrength: 'weak', hasKnownService: true },
  ]);
});

test('keeps the order when a signal changes', () => {
  const scales = mergeAll(DEVICE, { ...DEVICE, id: 'b' }, { ...DEVICE, rssiDbm: -95 });
  expect(scales.map(({ id }) => id)).toEqual(['a', 'b']);
});

test('returns the same array when the displayed signal strength is unchanged', () => {
  const scales = mergeAll(DEVICE);
  expect(mergeAdvertisement(scales, { ...DEVICE, rssiDbm: -58 })).toBe(scales);
});

test('truncates a name that a cart could not store', () => {
  expect(mergeAll({ ...DEVICE, name: 'x'.repeat(248) })[0].name).toHaveLength(60);
});
