import { act, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { addTeamMember, setLicenseCount, signInClient } from '../../dev/server/injected-client';
import { advanceTime, chooseOption, pressButton } from '../support/screens/interactions';
import { renderApp } from '../support/screens/render-app';
import { signInAs, workerServer } from '../support/screens/worker-server';
import { grantLicenses } from '../support/sync-server';
import { createTestEmail } from '../support/test-email';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

let email;

beforeEach(() => {
  email = createTestEmail();
});

async function renderUpgrade(serviceOverrides) {
  const app = await renderApp({ ...signInAs(email, serviceOverrides), initialUrl: '/upgrade' });
  return { ...app, store: app.services.storeBilling };
}

async function subscribeWith(storeState) {
  const app = await renderUpgrade();
  await chooseOption(/^3 licenses/);
  app.store.state.setState(storeState);
  await pressButton('Subscribe for $299.99 a year');
  return app;
}

test('the comparison names the plans that include a feature', async () => {
  await renderUpgrade();
  expect(await screen.findByLabelText('Sync every device: Pro, Team')).toBeOnTheScreen();
});

describe('with the App Store', () => {
  test('a purchase shows the new plan', async () => {
    await subscribeWith({ outcome: 'purchased' });
    expect(screen.getByText('Your plan: Pro, 3 licenses')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'This is your plan' })).toBeDisabled();
  });

  test.each([
    ['cancelled', 'Purchase cancelled. You weren’t charged.'],
    ['failed', 'The purchase didn’t go through'],
    ['pending', 'Waiting for approval'],
  ])('a %s purchase says so and leaves the plan unchanged', async (outcome, expectedText) => {
    await subscribeWith({ outcome });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByText('Your plan: Free', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('a pending purchase starts Pro when it is approved', async () => {
    const { store } = await subscribeWith({ outcome: 'pending' });
    await act(async () => store.approvePendingPurchase());
    await advanceTime(100);
    expect(screen.getByText('Your plan: Pro, 3 licenses')).toBeOnTheScreen();
    expect(screen.queryByText('Waiting for approval')).toBeNull();
  });

  test('a slow purchase cannot be started twice', async () => {
    await subscribeWith({ delayMs: 5000 });
    expect(screen.getByRole('button', { name: /^Subscribe/ })).toBeDisabled();
  });

  test('prices that did not load can be retried', async () => {
    const options = signInAs(email);
    options.services.storeBilling.state.setState({ outcome: 'failed' });
    await renderApp({ ...options, initialUrl: '/upgrade' });
    options.services.storeBilling.state.setState({ outcome: 'purchased' });
    await pressButton('Try again');
    expect(screen.getByRole('button', { name: 'Subscribe for $99.99 a year' })).toBeOnTheScreen();
  });

  test('says that a subscription adds to licenses bought elsewhere', async () => {
    await grantLicenses(workerServer, email, 2);
    await renderUpgrade();
    expect(await screen.findByText('Your farm has 2 licenses bought elsewhere')).toBeOnTheScreen();
  });

  test('states the length, price and renewal of the chosen subscription', async () => {
    await renderUpgrade();
    await chooseOption(/^2 licenses/);
    expect(screen.getByText(/one-year subscription for \$199\.99.* renews automatically/)).toBeOnTheScreen();
  });

  test('links to the privacy policy', async () => {
    const { services } = await renderUpgrade();
    await pressButton('Privacy Policy');
    expect(openBrowserAsync).toHaveBeenLastCalledWith(services.privacyPolicyUrl);
  });

  test('Manage subscription opens the store’s sheet', async () => {
    const { store } = await renderUpgrade();
    await pressButton(/Manage subscription/);
    expect(store.manageSheetCount).toBe(1);
  });

  test('a restore without a network shows an error', async () => {
    const { services } = await renderUpgrade();
    await act(async () => services.network.setOnline(false));
    await pressButton(/Restore purchases/);
    expect(screen.getByText(/couldn’t reach its server/)).toBeOnTheScreen();
  });

  test('a user without an account signs in before subscribing', async () => {
    await renderApp({ services: signInAs(email).services, initialUrl: '/upgrade' });
    await pressButton('Sign in to subscribe');
    await pressButton('Continue with Google');
    expect(await screen.findByRole('button', { name: 'Subscribe for $99.99 a year' })).toBeEnabled();
  });

  test('a team member is offered no subscription', async () => {
    const owner = await signInClient(workerServer, createTestEmail());
    await setLicenseCount(owner, 3);
    await addTeamMember(owner, await signInClient(workerServer, email));
    await renderUpgrade();
    expect(screen.getByText('Your team’s owner manages this plan')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Subscribe/ })).toBeNull();
  });
});

describe('without a store', () => {
  test('names the iPhone app and the server’s sales contact', async () => {
    const { runtime } = await renderUpgrade({ storeBilling: null });
    const account = { ...runtime.session.getState().account, salesContact: 'sales@example.com' };
    act(() => runtime.session.setState({ account }));
    expect(screen.getByText('Buy in Cartload on an iPhone or iPad')).toBeOnTheScreen();
    expect(screen.getByText('sales@example.com')).toBeOnTheScreen();
  });

  test('restores the farm’s plan from the server', async () => {
    await renderUpgrade({ storeBilling: null });
    await grantLicenses(workerServer, email, 2);
    await pressButton(/Restore purchases/);
    expect(screen.getByText('Your plan: Pro, 2 licenses')).toBeOnTheScreen();
  });
});
