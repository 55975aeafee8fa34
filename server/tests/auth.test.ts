import { DAY_MS, MINUTE_MS } from '@cartload/domain/durations';

import { createRouteCaller } from '../../dev/server/injected-client';
import { createStandInIdToken } from '../../dev/test-logins';
import { advanceClock } from '../../tests/support/clock';
import { addDevice, createOwner, pullPage } from '../../tests/support/server-clients';
import { describeOnBothStores } from '../../tests/support/server-suite';
import { createSessionTokens } from '../src/services/session-tokens';

const UNAUTHENTICATED = { statusCode: 401, code: 'unauthenticated' };

describeOnBothStores('authentication', (server) => {
  const refreshSession = ({ refreshToken }) =>
    createRouteCaller(server.app)('refreshSession', { body: { refreshToken } });
  const signOut = ({ refreshToken }) => createRouteCaller(server.app)('signOut', { body: { refreshToken } });

  function signInDesktop() {
    const idToken = createStandInIdToken('office@example.com');
    const body = { idToken, deviceId: 'browser', deviceName: 'Browser', clientType: 'desktop' };
    return server.app.inject({ method: 'POST', url: '/auth/google', body });
  }

  function postWithCookie(url, { name, value }) {
    return server.app.inject({ method: 'POST', url, body: {}, cookies: { [name]: value } });
  }

  test('the first sign-in creates a free farm with the default crops', async () => {
    const { account, records } = await pullPage(await createOwner(server));
    expect(account).toMatchObject({ role: 'owner', entitlement: { tier: 'free' }, device: { access: 'full' } });
    expect(records.farms).toMatchObject([{ id: account.farmId, ownerUid: account.uid }]);
    expect(records.crops).toHaveLength(8);
  });

  test('a second device signs in to the same farm', async () => {
    const owner = await createOwner(server);
    expect((await addDevice(server, owner)).account.farmId).toBe(owner.account.farmId);
  });

  test('a session token expires after an hour', async () => {
    const owner = await createOwner(server);
    advanceClock(61 * MINUTE_MS);
    await expect(owner.callRoute('getAccount')).rejects.toMatchObject(UNAUTHENTICATED);
  });

  test('a session token signed with another secret is refused', async () => {
    const { deviceId } = await createOwner(server);
    const otherTokens = createSessionTokens('another secret');
    const token = otherTokens.signToken(await server.store.sessions.findRow({ deviceId }));
    await expect(createRouteCaller(server.app, token)('getAccount')).rejects.toMatchObject(UNAUTHENTICATED);
  });

  test('a refresh token works again after a lost response', async () => {
    const owner = await createOwner(server);
    await refreshSession(owner);
    const { sessionToken } = await refreshSession(owner);
    expect(await createRouteCaller(server.app, sessionToken)('getAccount')).toEqual(owner.account);
  });

  test('a refresh token used once per harvest never expires', async () => {
    const owner = await createOwner(server);
    advanceClock(400 * DAY_MS);
    await refreshSession(owner);
    advanceClock(400 * DAY_MS);
    expect((await refreshSession(owner)).account.uid).toBe(owner.account.uid);
  });

  test('a refresh token expires after two years without use', async () => {
    const owner = await createOwner(server);
    advanceClock(731 * DAY_MS);
    await expect(refreshSession(owner)).rejects.toMatchObject(UNAUTHENTICATED);
  });

  test('a refresh without a token is refused', async () => {
    await expect(refreshSession({})).rejects.toMatchObject(UNAUTHENTICATED);
  });

  test('the stored session does not contain the refresh token', async () => {
    const { deviceId, refreshToken } = await createOwner(server);
    expect(Object.values(await server.store.sessions.findRow({ deviceId }))).not.toContain(refreshToken);
  });

  test('signing out revokes both tokens at once', async () => {
    const owner = await createOwner(server);
    await signOut(owner);
    await expect(owner.callRoute('getAccount')).rejects.toMatchObject(UNAUTHENTICATED);
    await expect(refreshSession(owner)).rejects.toMatchObject(UNAUTHENTICATED);
  });

  test('signing out leaves the other devices signed in', async () => {
    const owner = await createOwner(server);
    await signOut(await addDevice(server, owner));
    expect(await owner.callRoute('getAccount')).toEqual(owner.account);
  });

  test('signing in again on a device ends its earlier session', async () => {
    const owner = await createOwner(server);
    await addDevice(server, owner, { deviceId: owner.deviceId });
    await expect(refreshSession(owner)).rejects.toMatchObject(UNAUTHENTICATED);
  });

  test('the desktop site gets its refresh token only as an HttpOnly cookie', async () => {
    const response = await signInDesktop();
    expect(response.json().refreshToken).toBeNull();
    expect(response.cookies).toMatchObject([{ httpOnly: true, secure: true, sameSite: 'Strict', path: '/auth' }]);
  });

  test('the desktop site refreshes with its cookie, which the response body does not reveal', async () => {
    const [cookie] = (await signInDesktop()).cookies;
    const response = await postWithCookie('/auth/refresh', cookie);
    expect(response.json().account.email).toBe('office@example.com');
    expect(response.body).not.toContain(cookie.value);
  });

  test('signing out of the desktop site clears and revokes the cookie', async () => {
    const [cookie] = (await signInDesktop()).cookies;
    expect((await postWithCookie('/auth/sign-out', cookie)).cookies).toMatchObject([{ name: cookie.name, value: '' }]);
    expect((await postWithCookie('/auth/refresh', cookie)).statusCode).toBe(401);
  });
});
