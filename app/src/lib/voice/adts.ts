const HEADER_BYTES = 7;
const FRAME_SAMPLES = 1024;

/**
 * The rest of an ADTS recording from a time on. Each frame's header gives its length, and any run of frames is a
 * playable file. A time past the end gives the last frame.
 */
export function adtsFrom(bytes: Uint8Array, sampleRate: number, fromMs: number): Uint8Array {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  let offset = 0;
  for (let frames = Math.floor((fromMs * sampleRate) / FRAME_SAMPLES / 1000); frames > 0; frames -= 1) {
    if (offset + HEADER_BYTES > bytes.length) break;
    const frameBytes = (view.getUint32(offset + 2) >>> 5) & 0x1fff;
    if (frameBytes < HEADER_BYTES || offset + frameBytes + HEADER_BYTES > bytes.length) break;
    offset += frameBytes;
  }
  return bytes.subarray(offset);
}
