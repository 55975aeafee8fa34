import type { FastifyRequest } from 'fastify';

export interface LogOptions {
  level: string;
  /** Standard output when absent. */
  stream?: { write(line: string): void };
}

export function getRequestPath(request: FastifyRequest): string {
  return request.url.split('?')[0]!;
}

/** Headers and the query string are left out, because they hold tokens and export keys. */
export function serializeRequest(request: FastifyRequest) {
  return { method: request.method, url: getRequestPath(request), remoteAddress: request.ip };
}
