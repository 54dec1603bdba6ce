import type { CustomerMedia } from '@staff-messaging/standin';
import sharp from 'sharp';

const SAMPLE_RATE = 16_000;
const NOTE_SECONDS = 0.75;
const CHIME_HZ = [659, 523, 587, 392, 392, 587, 659, 523];

export async function lampPicture(): Promise<CustomerMedia> {
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
    <rect width="800" height="600" fill="#dbe7e4"/><circle cx="400" cy="250" r="210" fill="#fdf3d0"/>
    <rect y="490" width="800" height="110" fill="#b08455"/><rect x="392" y="270" width="16" height="90" fill="#8a6d3b"/>
    <path d="M325 110h150l55 170H270z" fill="#f2b84b"/><ellipse cx="400" cy="420" rx="72" ry="80" fill="#27566b"/>
  </svg>`;
  const bytes = await sharp(Buffer.from(drawing)).jpeg().toBuffer();
  return { kind: 'image', mime: 'image/jpeg', fileName: 'lamp.jpg', bytes };
}

/** Eight fading notes, as 16-bit mono WAV. */
export function doorbell(): CustomerMedia {
  const perNote = SAMPLE_RATE * NOTE_SECONDS;
  const dataBytes = perNote * CHIME_HZ.length * 2;
  const bytes = Buffer.alloc(44 + dataBytes);
  bytes.write('RIFF....WAVEfmt ');
  bytes.writeUInt32LE(36 + dataBytes, 4);
  // The format chunk: its size, PCM with one channel, samples and bytes a second, and 2 bytes of 16 bits a sample.
  [16, 0x1_0001, SAMPLE_RATE, SAMPLE_RATE * 2, 0x10_0002].forEach((word, n) =>
    bytes.writeUInt32LE(word, 16 + 4 * n),
  );
  bytes.write('data', 36);
  bytes.writeUInt32LE(dataBytes, 40);
  CHIME_HZ.forEach((hz, note) => {
    for (let sample = 0; sample < perNote; sample++) {
      const seconds = sample / SAMPLE_RATE;
      const level = Math.sin(2 * Math.PI * hz * seconds) * Math.exp(-4 * seconds);
      bytes.writeInt16LE(Math.round(level * 16_000), 44 + 2 * (note * perNote + sample));
    }
  });
  return { kind: 'voice', mime: 'audio/wav', fileName: 'doorbell.wav', bytes };
}

export function deliveryGuide(): CustomerMedia {
  const text =
    'Before we arrive\n\n1. Measure your doors and stairs.\n2. Clear a path.\n3. Keep your phone nearby.\n';
  return { kind: 'file', mime: 'text/plain', fileName: 'Delivery-guide.txt', bytes: Buffer.from(text) };
}
