import { gzipSync, strToU8 } from 'fflate';

/** A smaller body fits one packet, so compression would gain nothing. */
const MIN_COMPRESSED_BODY_LENGTH = 1400;

interface EncodedBody {
  headers: Record<string, string>;
  content: BodyInit;
}

const encodedBodies = new WeakMap<object, EncodedBody>();

/** Compresses json, the serialized body, so that a later encodeBody(body) does no work. */
export function cacheEncodedBody(body: object, json: string): void {
  encodedBodies.set(body, encodeJson(json));
}

export function encodeBody(body: object): EncodedBody {
  return encodedBodies.get(body) ?? encodeJson(JSON.stringify(body));
}

function encodeJson(json: string): EncodedBody {
  const headers = { 'content-type': 'application/json' };
  if (json.length < MIN_COMPRESSED_BODY_LENGTH) return { headers, content: json };
  // The lowest level, because compression runs on the JavaScript thread.
  return { headers: { ...headers, 'content-encoding': 'gzip' }, content: gzipSync(strToU8(json), { level: 1 }) };
}
