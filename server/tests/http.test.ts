import { gzipSync } from 'node:zlib';

import { MAX_BODY_BYTE_COUNT } from '@cartload/domain/api/sync';
import { range } from 'es-toolkit';

import { startMemoryServer } from '../../tests/support/server';
import { createOwner, pullEntity } from '../../tests/support/server-clients';
import { buildTransaction } from '../../tests/support/server-records';

const REQUESTS_PER_MINUTE = 5;
const GZIP_HEADERS = { 'content-encoding': 'gzip' };

let server, owner, logLines;

beforeEach(async () => {
  logLines = [];
  const log = { level: 'info', stream: { write: (line) => logLines.push(line) } };
  server = await startMemoryServer({ log, requestsPerMinute: REQUESTS_PER_MINUTE });
  owner = await createOwner(server);
});
afterEach(() => server.close());

function postPushBody(body, extraHeaders) {
  const headers = {
    authorization: `Bearer ${owner.sessionToken}`,
    'content-type': 'application/json',
    ...extraHeaders,
  };
  return server.app.inject({ method: 'POST', url: '/sync/push', headers, body });
}

describe('request bodies', () => {
  test('a gzip body is accepted', async () => {
    const transactions = [buildTransaction(owner)];
    await postPushBody(
      gzipSync(JSON.stringify({ farmId: owner.account.farmId, records: { transactions } })),
      GZIP_HEADERS,
    );
    expect(await pullEntity(owner, 'transactions')).toEqual(transactions);
  });

  test.each([
    ['above the limit', ' '.repeat(MAX_BODY_BYTE_COUNT + 1), {}, 'requestTooLarge'],
    [
      'above the limit after decompression',
      gzipSync(' '.repeat(MAX_BODY_BYTE_COUNT + 1)),
      GZIP_HEADERS,
      'requestTooLarge',
    ],
    ['that is not JSON', '{"farmId":', {}, 'invalidRequest'],
    ['with damaged gzip data', gzipSync('{}').subarray(0, 12), GZIP_HEADERS, 'invalidRequest'],
    ['with an unknown entity', '{"farmId":"a","records":{"users":[]}}', {}, 'invalidRequest'],
  ])('a body %s is refused', async (_description, body, headers, expectedCode) => {
    expect((await postPushBody(body, headers)).json().code).toBe(expectedCode);
  });
});

describe('rate limits', () => {
  const exhaustSessionLimit = () => Promise.all(range(REQUESTS_PER_MINUTE).map(() => owner.callRoute('getAccount')));
  const exhaustAddressLimit = () => Promise.all(range(5 * REQUESTS_PER_MINUTE).map(() => server.app.inject('/health')));

  test('a session above its limit gets 429', async () => {
    await exhaustSessionLimit();
    await expect(owner.callRoute('getAccount')).rejects.toMatchObject({ statusCode: 429, code: 'rateLimited' });
  });

  test('other traffic from the same address does not limit a session', async () => {
    const otherOwner = await createOwner(server);
    await exhaustSessionLimit();
    await exhaustAddressLimit();
    expect(await otherOwner.callRoute('getAccount')).toEqual(otherOwner.account);
  });

  test('neither an invalid token nor X-Forwarded-For escapes the limit of an address', async () => {
    await exhaustAddressLimit();
    const headers = { authorization: 'Bearer invalid', 'x-forwarded-for': '192.0.2.1' };
    expect((await server.app.inject({ url: '/me', headers })).statusCode).toBe(429);
  });
});

describe('errors and logs', () => {
  test('the health check fails when the database does, and only the log names the cause', async () => {
    jest.spyOn(server.store, 'checkConnection').mockRejectedValue(new Error('password authentication failed'));
    const response = await server.app.inject('/health');
    expect(response.statusCode).toBe(500);
    expect(response.json()).toEqual({ code: 'internalError', message: 'Internal server error' });
    expect(logLines.join('')).toContain('password authentication failed');
  });

  test.each([
    ['/missing', 'notFound'],
    ['/%zz', 'invalidRequest'],
  ])('GET %s answers in the error format', async (url, code) => {
    expect((await server.app.inject(url)).json()).toEqual({ code, message: expect.any(String) });
  });

  test('logs name the path but no token or key', async () => {
    await owner.callRoute('refreshSession', { body: { refreshToken: owner.refreshToken } });
    await server.app.inject('/reports/transactions.csv?key=export-key');
    await server.app.inject('/reports/mistyped.csv?key=export-key');

    const log = logLines.join('');
    expect(log).toContain('/reports/transactions.csv');
    for (const secret of [owner.sessionToken, owner.refreshToken, owner.account.email, 'export-key']) {
      expect(log).not.toContain(secret);
    }
  });
});
