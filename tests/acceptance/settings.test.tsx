import { act, fireEvent, screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';

import { THEMES } from '@/constants/theme';

import { insertTransfer } from '../support/records';
import { pairTestScale } from '../support/scale';
import { advanceTime, chooseOption, enterText, pressButton } from '../support/screens/interactions';
import { renderApp } from '../support/screens/render-app';

async function renderSettingsWithCart(options = {}) {
  const app = await renderApp({ initialUrl: '/settings', ...options });
  await act(() => pairTestScale(app.runtime));
  await advanceTime(10);
  return app;
}

test('the weight unit survives a restart', async () => {
  const { services } = await renderApp({ initialUrl: '/settings' });
  await chooseOption('Kilograms');
  await renderApp({ initialUrl: '/settings', services });
  expect(screen.getByRole('radio', { name: 'Kilograms' })).toBeChecked();
});

test('the dark theme overrides a light system appearance', async () => {
  await renderApp({ initialUrl: '/settings' });
  await chooseOption('Dark');
  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: THEMES.dark.colors.foreground });
});

describe('with a dark system appearance', () => {
  beforeEach(() => {
    useColorScheme.mockReturnValue('dark');
  });

  afterEach(() => {
    useColorScheme.mockReturnValue('light');
  });

  test.each([
    ['System', 'dark'],
    ['Light', 'light'],
  ])('the %s theme is %s', async (label, themeName) => {
    await renderApp({ initialUrl: '/settings' });
    await chooseOption(label);
    const color = THEMES[themeName].colors.foreground;
    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color });
  });
});

test('transfers are exported as CSV without an account', async () => {
  const seed = (scope) => insertTransfer(scope, { toDestinationId: 'bin', note: 'Carryover' });
  const { services } = await renderApp({ initialUrl: '/settings', seed });
  await pressButton(/Export transfers/);
  expect(services.files.sharedFiles).toMatchObject([
    { name: 'cartload-transfers-2026.csv', content: expect.stringContaining('Carryover') },
  ]);
});

test('saves seasonStartMonth', async () => {
  const { listRecords } = await renderApp({ initialUrl: '/settings' });
  await pressButton('A season starts in April');
  await chooseOption('September');
  expect(await listRecords('farms')).toMatchObject([{ seasonStartMonth: 9 }]);
});

test('leads to Connect while the device has no cart', async () => {
  const { getPathname } = await renderApp({ initialUrl: '/settings' });
  await pressButton('Connect a scale');
  expect(getPathname()).toBe('/scale');
});

test('saves unloadMode', async () => {
  const { listRecords } = await renderSettingsWithCart();
  await chooseOption('Manual');
  expect(await listRecords('carts')).toMatchObject([{ unloadMode: 'manual' }]);
});

test('saves thresholdLb', async () => {
  const { listRecords } = await renderSettingsWithCart();
  await pressButton('Detection threshold');
  await enterText('Smallest unload', '1,200');
  await pressButton('Save');
  expect(await listRecords('carts')).toMatchObject([{ thresholdLb: 1200 }]);
});

test('rejects a threshold below the minimum', async () => {
  await renderSettingsWithCart();
  await pressButton('Detection threshold');
  await enterText('Smallest unload', '5');
  await pressButton('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/from 100 to 50,000 lb/);
});

test('a threshold that fails to save is reported inside its sheet', async () => {
  const { services } = await renderSettingsWithCart();
  await pressButton('Detection threshold');
  services.sqlDriver.isDiskFull = true;
  await pressButton('Save');
  expect(screen.getByText('The threshold is unchanged. Try again.')).toBeOnTheScreen();
});

test('closing the sheet with a typed threshold asks first', async () => {
  await renderSettingsWithCart();
  await pressButton('Detection threshold');
  await enterText('Smallest unload', '1,200');
  await pressButton('Close');
  expect(screen.getByText('Save this threshold?')).toBeOnTheScreen();
});

test('an unedited threshold is not changed by rounding to kilograms', async () => {
  const { listRecords } = await renderSettingsWithCart({ preferences: { unit: 'kg' } });
  await pressButton('Detection threshold');
  await pressButton('Save');
  expect(await listRecords('carts')).toMatchObject([{ thresholdLb: 500 }]);
});

test('a press on its row turns the truck fill sound off', async () => {
  const { runtime } = await renderSettingsWithCart();
  fireEvent.press(screen.getByText('Truck fill sound'));
  expect(runtime.preferences.getState().isTruckAlarmEnabled).toBe(false);
});

test('Help expands the answer to a pressed question', async () => {
  await renderApp({ initialUrl: '/help' });
  await pressButton('What does ≈ mean?');
  expect(screen.getByText(/averaged the readings/)).toBeOnTheScreen();
});
