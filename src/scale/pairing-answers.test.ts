import { getDefaultPairingAnswers } from './pairing-answers';

function getAnswers(carts) {
  return getDefaultPairingAnswers(carts, 'this-device', 'Brent');
}

test('the first scale of a farm records for a new cart', () => {
  expect(getAnswers([])).toEqual({ role: 'record', cartId: null });
});

test.each([null, 'this-device'])(
  'preselects a cart with the same scaleName whose recorder is %s',
  (recordingDeviceId) => {
    expect(getAnswers([{ id: 'a', scaleName: 'Brent', recordingDeviceId }])).toEqual({ role: 'record', cartId: 'a' });
  },
);

test('preselects nothing when another device records from a scale with the same name', () => {
  expect(getAnswers([{ id: 'a', scaleName: 'Brent', recordingDeviceId: 'cab-tablet' }])).toEqual({});
});

test('leaves the cart unanswered when no cart has the same scaleName', () => {
  expect(getAnswers([{ id: 'a', scaleName: 'Kinze', recordingDeviceId: null }])).toEqual({ role: 'record' });
});
