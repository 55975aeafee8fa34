import { gzipSync, strToU8 } from 'fflate';

/** A smaller body fits one packet, so compression would gain nothing. */
const MIN_COMPRESSED_BODY_LENGTH = 1400;

export interface EncodedBody {
  headers: Record<string, string>;
  content: BodyInit;
}

export function encodeBody(json: string): EncodedBody {
  const headers = { 'content-type': 'application/json' };
  if (json.length < MIN_COMPRESSED_BODY_LENGTH) return { headers, content: json };
  // The lowest level, because compression runs on the JavaScript thread.
  return { headers: { ...headers, 'content-encoding': 'gzip' }, content: gzipSync(strToU8(json), { level: 1 }) };
}
