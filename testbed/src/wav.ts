/** Mono 8-bit WAV at 8 kHz. */
export function wavTone(seconds: number): Buffer {
  const samples = Uint8Array.from({ length: seconds * 8000 }, (_, at) => 128 + 90 * Math.sin(at / 3));
  const header = Buffer.from('RIFF....WAVEfmt ....................data....');
  header.writeUInt32LE(36 + samples.length, 4);
  [16, 0x1_0001, 8000, 8000, 0x8_0001].forEach((value, index) => header.writeUInt32LE(value, 16 + 4 * index));
  header.writeUInt32LE(samples.length, 40);
  return Buffer.concat([header, samples]);
}
