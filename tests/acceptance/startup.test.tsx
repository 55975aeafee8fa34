import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { openTab, pressButton } from '../support/screens/interactions';
import { renderApp } from '../support/screens/render-app';
import { insertField } from '../support/records';

test('the More tab lists the other screens', async () => {
  await renderApp();
  await openTab('More');
  expect(screen.getByRole('button', { name: 'Calibration' })).toBeOnTheScreen();
});

describe('on a tablet', () => {
  const window = Dimensions.get('window');
  beforeEach(() => Dimensions.set({ window: { ...window, width: 1180, height: 820 } }));
  afterEach(() => act(async () => Dimensions.set({ window })));

  test('the tabs stay available beside a pushed screen', async () => {
    const { getPathname } = await renderApp({ initialUrl: '/more' });
    await pressButton('Calibration');
    await openTab('Totals');
    expect(getPathname()).toBe('/totals');
  });
});

test('a database that fails to open shows the startup error', async () => {
  const { services } = await renderApp();
  services.sqlDriver.isDiskFull = true;
  await renderApp({ services });
  expect(screen.getByText('Cartload couldn’t open your records')).toBeOnTheScreen();
});

test('Retry after a startup error opens the stored records', async () => {
  const { services, listRecords } = await renderApp({ seed: (scope) => insertField(scope, { name: 'North 80' }) });
  services.sqlDriver.isDiskFull = true;
  await renderApp({ services });

  services.sqlDriver.isDiskFull = false;
  await pressButton('Retry');

  expect(screen.queryByText('Cartload couldn’t open your records')).toBeNull();
  expect(await listRecords('fields')).toMatchObject([{ name: 'North 80' }]);
});
