import { Readable } from 'node:stream';

import { TRANSACTIONS_CSV_PATH, transactionsCsvQuerySchema } from '@cartload/domain/api/reports';
import { CSV_MIME_TYPE } from '@cartload/domain/csv/format-csv';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import { getBearerToken } from '../http/authentication';
import { loadCaller } from '../services/access';
import {
  authorizeExportKey,
  createExportKey,
  findExportKeyCreationTime,
  revokeExportKey,
} from '../services/export-keys';
import { requireFarmAccess, requireProTools } from '../services/guards';
import { generateTransactionsCsv } from '../services/transactions-csv';
import type { Store } from '../store/store';
import type { RouteContext } from './route-context';

/** Returns the id of the farm that the request's session or export key may export. */
async function authorizeExport(store: Store, request: FastifyRequest, queryKey: string | undefined): Promise<string> {
  if (request.sessionId === null) return authorizeExportKey(store, queryKey ?? getBearerToken(request) ?? '');
  const caller = await loadCaller(store, request.sessionId);
  requireProTools(caller.capabilities);
  requireFarmAccess(caller);
  return caller.farmId;
}

export function addReportRoutes(app: FastifyInstance, { addRoute, store }: RouteContext): void {
  addRoute('getExportKeyStatus', async ({ caller }) => ({ createdAt: await findExportKeyCreationTime(store, caller) }));
  addRoute('createExportKey', ({ caller }) => createExportKey(store, caller));
  addRoute('revokeExportKey', ({ caller }) => revokeExportKey(store, caller));

  const schema = { querystring: transactionsCsvQuerySchema };
  app.withTypeProvider<ZodTypeProvider>().get(TRANSACTIONS_CSV_PATH, { schema }, async (request, reply) => {
    const farmId = await authorizeExport(store, request, request.query.key);
    return reply
      .type(`${CSV_MIME_TYPE}; charset=utf-8`)
      .headers({ 'cache-control': 'no-store', 'content-disposition': 'attachment; filename="transactions.csv"' })
      .send(Readable.from(generateTransactionsCsv(store, farmId, request.query.timeZone), { objectMode: false }));
  });
}
