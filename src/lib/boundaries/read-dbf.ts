// Reads a shapefile's attribute table (dBASE III). The reader in shpjs decodes with TextDecoder, which supports only
// UTF-8 on Hermes, and it returns deleted records.
import { range } from 'es-toolkit';
import { strFromU8 } from 'fflate';

const DESCRIPTOR_SIZE = 32;
const HEADER_TERMINATOR = 0x0d;
const DELETED_FLAG = 0x2a;
const LATIN1_CODE_PAGE_PATTERN = /1252|8859-?1\b|latin-?1\b/i;
const LATIN1_LANGUAGE_DRIVER_IDS = [0x03, 0x57, 0x58, 0x59];

/** Returns one row per record, and null for a deleted record. codePage is the text of the .cpg file. */
export function readDbf(bytes: Uint8Array, codePage: string | undefined): (Record<string, string> | null)[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const recordCount = view.getUint32(4, true);
  const headerSize = view.getUint16(8, true);
  const recordSize = view.getUint16(10, true);
  if (recordSize === 0 || headerSize + recordCount * recordSize > bytes.length) {
    throw new RangeError(`${recordCount} records of ${recordSize} bytes do not fit in ${bytes.length} bytes`);
  }
  const isLatin1 = codePage
    ? LATIN1_CODE_PAGE_PATTERN.test(codePage)
    : LATIN1_LANGUAGE_DRIVER_IDS.includes(view.getUint8(29));

  function readText(offset: number, size: number): string {
    return strFromU8(bytes.subarray(offset, offset + size), isLatin1)
      .replace(/\0[^]*/, '')
      .trim();
  }

  const columns: { name: string; isNumeric: boolean; offset: number; size: number }[] = [];
  // Byte 0 of a record is its deletion flag.
  let offset = 1;
  for (
    let start = DESCRIPTOR_SIZE;
    start < headerSize - 1 && bytes[start] !== HEADER_TERMINATOR;
    start += DESCRIPTOR_SIZE
  ) {
    const size = view.getUint8(start + 16);
    columns.push({ name: readText(start, 11), isNumeric: /[NF]/.test(readText(start + 11, 1)), offset, size });
    offset += size;
  }

  return range(headerSize, headerSize + recordCount * recordSize, recordSize).map((start) => {
    if (bytes[start] === DELETED_FLAG) return null;
    const entries = columns.map((column) => {
      const text = readText(start + column.offset, column.size);
      return [column.name, column.isNumeric ? text.replace(/^\*+$|\.0*$/, '') : text];
    });
    return Object.fromEntries(entries);
  });
}
