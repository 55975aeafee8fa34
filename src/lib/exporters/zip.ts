import { sumBy } from 'es-toolkit';
import { strToU8, Zip, ZipDeflate } from 'fflate';

import { mapInTimeSlices } from '../map-in-time-slices';

/** Returns an archive of one text file. */
export async function zipTextFile(path: string, lines: Iterable<string>): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  const file = new ZipDeflate(path);
  zip.add(file);
  await mapInTimeSlices(lines, (line) => file.push(strToU8(`${line}\n`)));
  file.push(new Uint8Array(), true);
  zip.end();
  return concatenateBytes(chunks);
}

function concatenateBytes(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sumBy(chunks, (chunk) => chunk.length));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
