import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { updateRecord } from '@/db/repositories/records';
import { startAppRuntime } from '@/runtime/app-runtime';

import { addTeamMember, setLicenseCount, signInClient } from '../../dev/server/injected-client';
import { insertField, insertTruck } from '../support/records';
import { pairTestScale } from '../support/scale';
import { advanceTime, chooseOption, enterText, pressButton } from '../support/screens/interactions';
import { renderApp } from '../support/screens/render-app';
import { signInAs, workerServer } from '../support/screens/worker-server';
import { recordRequestPaths } from '../support/sync';
import { createTestEmail } from '../support/test-email';

let ownerEmail, owner, tabletServices, tablet, cartId;

beforeEach(async () => {
  ownerEmail = createTestEmail();
  owner = await signInClient(workerServer, ownerEmail);
  await setLicenseCount(owner, 3);
  const memberEmail = createTestEmail();
  await addTeamMember(owner, await signInClient(workerServer, memberEmail));

  const { services, prepareRuntime } = signInAs(memberEmail);
  tabletServices = services;
  tablet = await startAppRuntime(services);
  await prepareRuntime(tablet);
  services.scaleLink.setWeight(30_000);
  await pairTestScale(tablet);
  cartId = tablet.farmData.catalog.getState().carts[0].id;
  await tablet.farmData.write(async (scope) => {
    await updateRecord(scope, 'carts', cartId, { name: 'Cart 2' });
    await insertField(scope, { id: 'field-1', name: 'North 80' });
    await insertTruck(scope, { id: 'truck-1', name: 'Red semi' });
  });
  tablet.preferences.setState({ currentFieldId: 'field-1', currentTruckId: 'truck-1' });
  await tablet.sync.syncNow();
});

afterEach(() => tablet.stop());

async function renderOwnerTeam() {
  const app = await renderApp({ ...signInAs(ownerEmail), initialUrl: '/team' });
  await advanceTime(2500);
  return app;
}

/** Restarts the tablet with its screens. */
async function renderTablet(initialUrl) {
  await tablet.stop();
  const app = await renderApp({ services: tabletServices, initialUrl });
  await advanceTime(5000);
  return app;
}

async function sendThreshold(text) {
  await pressButton(/^Cart 2/);
  await enterText('Detection threshold', text);
  await pressButton('Send to cart');
}

async function getPendingSettings() {
  return (await owner.callRoute('getLiveCarts')).carts[0].pendingSettings;
}

describe('the live grid', () => {
  test('shows a cart’s weight, field, truck and last seen time', async () => {
    await renderOwnerTeam();
    const card = await screen.findByRole('button', { name: /^Cart 2/ });
    expect(card).toHaveTextContent(/30,000 lb.*North 80.*Red semi.*Seen just now/);
  });

  test('shows a new weight within 5 s', async () => {
    await renderOwnerTeam();
    tabletServices.scaleLink.setWeight(41_000);
    await advanceTime(5000);
    expect(screen.getByText('41,000 lb')).toBeOnTheScreen();
  });

  test('marks the last weight as stale when no newer one arrives', async () => {
    const { services } = await renderOwnerTeam();
    await screen.findByText('Live');
    await act(async () => services.network.setOnline(false));
    await advanceTime(12_000);
    expect(screen.getByRole('button', { name: /^Cart 2/ })).toHaveTextContent(
      /Offline.*30,000 lb.*Last seen \d+ s ago/,
    );
  });

  test.each([
    ['under another screen', () => router.push('/help')],
    ['in the background', (services) => services.backgroundExecution.setForeground(false)],
  ])('does not poll %s', async (_title, hideTeam) => {
    const { services } = await renderOwnerTeam();
    await act(async () => hideTeam(services));
    const paths = recordRequestPaths(services);
    await advanceTime(6000);
    expect(paths).not.toContain('/carts/live');
  });

  test('gives a member no way to open remote settings', async () => {
    await renderTablet('/team');
    await screen.findByText('30,000 lb');
    expect(screen.queryByRole('button', { name: /^Cart 2/ })).toBeNull();
  });
});

describe('remote settings', () => {
  test('Cart 2’s tablet shows the owner’s threshold of 800 after its next sync', async () => {
    await renderOwnerTeam();
    await sendThreshold('800');
    await renderTablet('/settings');
    expect(screen.getByRole('button', { name: /Detection threshold/ })).toHaveTextContent(/800 lb/);
  });

  test('Team shows "Pending remote change" until the tablet has applied it', async () => {
    await renderOwnerTeam();
    await sendThreshold('800');
    expect(await screen.findByText('Pending remote change')).toBeOnTheScreen();
    await tablet.sync.syncNow();
    await advanceTime(2500);
    expect(screen.queryByText('Pending remote change')).toBeNull();
  });

  test('the Cart screen shows "Pending remote change" until the unload ends', async () => {
    const { services, runtime } = await renderTablet('/');
    services.scaleLink.unload(10_000);
    await advanceTime(6000);
    await owner.callRoute('changeCartSettings', { params: { id: cartId }, body: { thresholdLb: 800 } });
    await act(() => runtime.sync.syncNow());
    expect(screen.getByText('Pending remote change')).toBeOnTheScreen();
    await advanceTime(10_000);
    expect(screen.queryByText('Pending remote change')).toBeNull();
    expect(screen.getByText('The owner changed this cart’s settings')).toBeOnTheScreen();
  });

  test('sends only the settings that were edited', async () => {
    await renderOwnerTeam();
    await pressButton(/^Cart 2/);
    await chooseOption('Manual');
    await enterText('Calibration factor', '1,025');
    await pressButton('Send to cart');
    expect(await getPendingSettings()).toEqual({ unloadMode: 'manual', calibrationFactor: 1.025 });
  });

  test('refuses a threshold outside the allowed range', async () => {
    await renderOwnerTeam();
    await sendThreshold('20');
    expect(screen.getByText(/Enter a weight from 100/)).toBeOnTheScreen();
    expect(await getPendingSettings()).toBeNull();
  });

  test('keeps the typed value when the change cannot be sent', async () => {
    const { services } = await renderOwnerTeam();
    await screen.findByText('Live');
    await act(async () => services.network.setOnline(false));
    await sendThreshold('800');
    expect(screen.getByText(/couldn’t reach its server/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('800')).toBeOnTheScreen();
  });
});
