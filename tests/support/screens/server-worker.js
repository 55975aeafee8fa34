// JavaScript, because a worker thread must register the TypeScript loader itself.
require('tsx/cjs');
const { runAsWorker } = require('synckit');

const { buildDevServer } = require('../../../dev/server/build-dev-server');
const { createMemoryStore } = require('../../../dev/server/memory-store');

const appPromise = buildDevServer(createMemoryStore());

runAsWorker(async (options) => {
  // A Buffer arrives from another thread as a plain Uint8Array.
  const payload = options.payload instanceof Uint8Array ? Buffer.from(options.payload) : options.payload;
  const { statusCode, body, cookies } = await (await appPromise).inject({ ...options, payload });
  return { statusCode, body, cookies };
});
