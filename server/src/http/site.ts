import path from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { ApiError } from '../services/api-error';
import { getRequestPath } from './logging';

/** The web export puts a content hash in the name of every bundle and asset. */
const HASHED_FILE_PATTERN = /[.-][0-9a-f]{32}[.@]/;

function getCacheControl(filePath: string): string {
  return HASHED_FILE_PATTERN.test(path.basename(filePath)) ? 'public, max-age=31536000, immutable' : 'no-cache';
}

/** Serves the web export in siteDirectory, if any. A page request for an unknown path gets the single-page app. */
export async function registerSite(app: FastifyInstance, siteDirectory: string | undefined): Promise<void> {
  if (siteDirectory) {
    await app.register(fastifyStatic, {
      root: path.resolve(siteDirectory),
      dotfiles: 'ignore',
      cacheControl: false,
      setHeaders: (response, filePath) => response.setHeader('cache-control', getCacheControl(filePath)),
    });
  }

  app.setNotFoundHandler(async (request, reply) => {
    const isPageRequest = ['GET', 'HEAD'].includes(request.method) && request.headers.accept?.includes('text/html');
    if (siteDirectory && isPageRequest) return reply.sendFile('index.html');
    throw new ApiError('notFound', `No route matches ${request.method} ${getRequestPath(request)}`);
  });
}
