/** Returns 7-bit bytes as a bridge set to 8N1 receives them from an indicator that sends 7E1. */
export function addParityBits(bytes: Uint8Array): Uint8Array {
  return bytes.map((byte) => {
    const setBitCount = byte.toString(2).replaceAll('0', '').length;
    return setBitCount % 2 === 1 ? byte | 0x80 : byte;
  });
}

/** Splits bytes into chunks whose lengths cycle through chunkLengths. */
export function splitBytes(bytes: Uint8Array, chunkLengths: number[]): Uint8Array[] {
  const chunks: Uint8Array[] = [];
  let offset = 0;
  while (offset < bytes.length) {
    const chunkLength = chunkLengths[chunks.length % chunkLengths.length] ?? bytes.length;
    chunks.push(bytes.subarray(offset, offset + chunkLength));
    offset += chunkLength;
  }
  return chunks;
}
