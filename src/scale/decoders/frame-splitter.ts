const STX = 0x02;
const LF = 0x0a;
const CR = 0x0d;
/** 7E1 serial data received as 8N1 has its parity in bit 7. */
const DATA_BITS_MASK = 0x7f;
/** Exceeds the longest supported frame, an OpenScale line with every optional value. */
const MAX_FRAME_LENGTH = 96;

/**
 * Returns a function that splits a byte stream into frames, whatever its chunk boundaries. A frame keeps its leading
 * STX and loses its CR or LF. Null stands for a frame that was unterminated or longer than MAX_FRAME_LENGTH.
 */
export function createFrameSplitter(): (bytes: Uint8Array) => (string | null)[] {
  // Null until a frame boundary, because the tail of a frame can be a valid but wrong weight.
  let partialFrame: string | null = null;

  return function splitChunk(bytes) {
    const frames: (string | null)[] = [];
    for (const byte of bytes) {
      const code = byte & DATA_BITS_MASK;
      if (code === STX) {
        if (partialFrame) frames.push(null);
        partialFrame = String.fromCharCode(STX);
      } else if (code === CR || code === LF) {
        if (partialFrame) frames.push(partialFrame);
        partialFrame = '';
      } else if (partialFrame?.length === MAX_FRAME_LENGTH) {
        frames.push(null);
        partialFrame = null;
      } else if (partialFrame !== null) {
        partialFrame += String.fromCharCode(code);
      }
    }
    return frames;
  };
}
