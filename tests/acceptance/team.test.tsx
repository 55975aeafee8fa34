import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { addTeamMember, setLicenseCount, signInClient } from '../../dev/server/injected-client';
import { insertTransaction } from '../support/records';
import { advanceTime, enterText, pressButton } from '../support/screens/interactions';
import { renderApp } from '../support/screens/render-app';
import { signInAs, workerServer } from '../support/screens/worker-server';
import { listServerRecords } from '../support/sync-server';
import { createTestEmail } from '../support/test-email';

let ownerEmail, memberEmail, owner;

beforeEach(async () => {
  ownerEmail = createTestEmail();
  memberEmail = createTestEmail();
  owner = await signInClient(workerServer, ownerEmail, { clientType: 'desktop' });
  await setLicenseCount(owner, 3);
});

function renderTeam(email, options) {
  return renderApp({ ...signInAs(email), initialUrl: '/team', ...options });
}

async function addMember(email = memberEmail) {
  await addTeamMember(owner, await signInClient(workerServer, email, { clientType: 'desktop' }));
}

async function countMembers() {
  return (await owner.callRoute('getTeam')).members.length;
}

describe('the lock', () => {
  test('tells a Pro user with 2 licenses that 3 are required', async () => {
    await setLicenseCount(owner, 2);
    await renderTeam(ownerEmail, { initialUrl: '/more' });
    await pressButton(/^Team/);
    await advanceTime(1000);
    expect(screen.getByText('Team requires 3 licenses')).toBeOnTheScreen();
    expect(screen.getByText('Your Pro plan has 2 licenses.')).toBeOnTheScreen();
  });

  test('is removed by buying the suggested plan', async () => {
    await renderTeam(createTestEmail());
    await pressButton('See plans');
    await pressButton('Subscribe for $299.99 a year');
    await pressButton('Back');
    expect(await screen.findByText('1 of 3 licenses used')).toBeOnTheScreen();
  });

  test('a 403 for the plan opens Upgrade, and Back shows the lock', async () => {
    const { getPathname } = await renderTeam(ownerEmail, { initialUrl: '/more' });
    await setLicenseCount(owner, 0);
    await pressButton(/^Team/);
    await advanceTime(100);
    expect(getPathname()).toBe('/upgrade');
    await pressButton('Back');
    expect(screen.getByText('Team requires 3 licenses')).toBeOnTheScreen();
  });

  test('lets the owner of a lapsed team remove its last member', async () => {
    await addMember();
    await setLicenseCount(owner, 0);
    await renderTeam(ownerEmail);
    await pressButton(`Remove ${memberEmail}`);
    await pressButton('Remove');
    expect(screen.queryByText('Members')).toBeNull();
  });

  test('tells a member of a lapsed team to ask the owner', async () => {
    await addMember();
    await setLicenseCount(owner, 2);
    await renderTeam(memberEmail);
    expect(screen.getByText('The team has no license for you')).toBeOnTheScreen();
  });
});

describe('members', () => {
  test('an invite shares a code that adds a member', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await renderTeam(ownerEmail);
    await pressButton('Invite a member');
    await pressButton('Share invite');
    const [code] = share.mock.lastCall[0].message.match(/^\w{4}-\w{4}$/m);
    await (await signInClient(workerServer, memberEmail)).callRoute('joinTeam', { body: { code } });
    await pressButton('Close');
    await advanceTime(10_000);
    expect(screen.getByText('2 of 3 licenses used')).toBeOnTheScreen();
  });

  test('a full team offers more licenses instead of an invite', async () => {
    await addMember();
    await addMember(createTestEmail());
    await renderTeam(ownerEmail);
    await pressButton('Add licenses');
    expect(await screen.findByRole('radio', { name: /^4 licenses/ })).toBeChecked();
  });

  test('the owner removes a member', async () => {
    await addMember();
    await renderTeam(ownerEmail);
    await pressButton(`Remove ${memberEmail}`);
    await pressButton('Remove');
    expect(screen.getByText('1 of 3 licenses used')).toBeOnTheScreen();
  });

  test('a member can neither invite nor remove', async () => {
    await addMember();
    await renderTeam(memberEmail);
    await screen.findByText('2 of 3 licenses used');
    expect(screen.queryByRole('button', { name: /Invite|Remove/ })).toBeNull();
  });

  test('a member leaves and returns to their own farm', async () => {
    await addMember();
    await renderTeam(memberEmail);
    await pressButton('Leave team');
    await pressButton('Leave');
    await pressButton('OK');
    expect(await countMembers()).toBe(1);
    expect(screen.getByText('You are on the free plan.')).toBeOnTheScreen();
  });
});

describe('joining from the free plan', () => {
  async function enterInviteCode() {
    const { code } = await owner.callRoute('createInvite');
    await renderTeam(memberEmail, { seed: (scope) => insertTransaction(scope, { weightLb: 12_345 }) });
    await pressButton(/Join a team/);
    await enterText('Invite code', ` ${code.toLowerCase().replace('-', ' ')} `);
  }

  async function joinTeam() {
    await pressButton('Join team');
    await advanceTime(1000);
  }

  test('accepts a code in lower case and shows the team', async () => {
    await enterInviteCode();
    await joinTeam();
    expect(await screen.findByText('2 of 3 licenses used')).toBeOnTheScreen();
  });

  test('keeps this device’s records out of the team by default', async () => {
    await enterInviteCode();
    await joinTeam();
    expect(await listServerRecords(workerServer, ownerEmail, 'transactions')).toEqual([]);
  });

  test('moves this device’s records to the team on request', async () => {
    await enterInviteCode();
    fireEvent(screen.getByLabelText('Move this device’s records to the team'), 'valueChange', true);
    await joinTeam();
    expect(await listServerRecords(workerServer, ownerEmail, 'transactions')).toMatchObject([{ weightLb: 12_345 }]);
  });

  test('explains an unknown code beside the input', async () => {
    await enterInviteCode();
    await enterText('Invite code', 'AAAA-AAAA');
    await joinTeam();
    expect(screen.getByText(/That code is wrong, used or expired/)).toBeOnTheScreen();
  });

  test('asks a user without an account to sign in first', async () => {
    await renderApp({ services: signInAs(memberEmail).services, initialUrl: '/team' });
    await pressButton(/Join a team/);
    await pressButton('Sign in');
    await pressButton('Continue with Google');
    expect(await screen.findByLabelText('Invite code')).toBeOnTheScreen();
  });
});
