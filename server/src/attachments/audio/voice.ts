import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { limits } from '@staff-messaging/contract/limits';
import type { Converter, Lane } from '../ffmpeg/converter';
import { inputArgs } from '../ffmpeg/task';
import { MediaFault } from '../media-fault';
import { waveformOf } from './waveform';

/** `name` is the file that a conversion leaves in its folder. */
export const voiceFormats = {
  aac: {
    name: 'voice.m4a',
    mime: 'audio/mp4',
    args: '-c:a aac -aac_coder fast -b:a 30k -movflags +faststart',
  },
  ogg_opus: {
    name: 'voice.ogg',
    mime: 'audio/ogg; codecs=opus',
    args: '-c:a libopus -b:a 28k -vbr constrained -compression_level 3',
  },
  mp3: { name: 'voice.mp3', mime: 'audio/mpeg', args: '-c:a libmp3lame -b:a 32k' },
} as const;
export type VoiceFormat = keyof typeof voiceFormats;

export interface VoiceJob {
  folder: string;
  /** File names in `folder`, in the order recorded. */
  parts: string[];
  formats: VoiceFormat[];
}

export interface VoiceMeasures {
  durationMs: number;
  waveform: number[];
}

const CONTAINERS = 'ogg,aac,mp3,amr,matroska,mov,wav';
const METER = { name: 'meter.pcm', rate: 4000 };
const QUICK = { ms: 45_000, bytes: 400_000 };
/** Encoders trim or pad each part by a few frames, and a recorder stops a moment after it is told to. */
const SLACK_MS = { under: 150, over: 3000 };
const LONGEST_MS = limits.voiceMaxMs + SLACK_MS.over;

function joinFilter({ parts, formats }: VoiceJob, stopMs: number): string {
  const speech = 'aformat=sample_fmts=fltp:sample_rates=24000:channel_layouts=mono,asetpts=N/SR/TB';
  const sources = parts.map((_, index) => `[${index}:a:0]${speech}[part${index}];`).join('');
  const queue = parts.map((_, index) => `[part${index}]`).join('');
  const copies = ['meter', ...formats].map((label) => `[${label}]`);
  const joined = `concat=n=${parts.length}:v=0:a=1,atrim=end=${stopMs / 1000}`;
  return `${sources}${queue}${joined},asplit=${copies.length}${copies.join('')}`;
}

/** Encodes and measures in one pass, decoding no further than `stopMs`. */
async function encode(lane: Lane, job: VoiceJob, stopMs: number): Promise<VoiceMeasures> {
  const output = (label: string, args: string, name: string): string[] =>
    `-map [${label}] -map_metadata -1 -map_chapters -1 ${args} ${name}`.split(' ');
  await lane.run({
    folder: job.folder,
    inputs: job.parts,
    outputs: [METER.name, ...job.formats.map((format) => voiceFormats[format].name)],
    args: [
      ...job.parts.flatMap((part) => inputArgs(part, CONTAINERS)),
      '-filter_complex',
      joinFilter(job, stopMs),
      ...output('meter', `-ar ${METER.rate} -f s16le`, METER.name),
      ...job.formats.flatMap((format) =>
        output(format, voiceFormats[format].args, voiceFormats[format].name),
      ),
    ],
  });
  const pcm = await readFile(join(job.folder, METER.name));
  if (pcm.length === 0) throw new MediaFault('unreadable_media', 'The recording holds no sound.');
  return { durationMs: Math.round((pcm.length / 2 / METER.rate) * 1000), waveform: waveformOf(pcm) };
}

/** Joins a note's parts into each format asked for, and measures the decoded sound. */
export async function convertVoice(converter: Converter, job: VoiceJob): Promise<VoiceMeasures> {
  const files = await Promise.all(job.parts.map((part) => stat(join(job.folder, part))));
  // Headers can't be trusted and silence is tiny, so a small note may turn out long, and change lanes.
  if (files.reduce((bytes, { size }) => bytes + size, 0) <= QUICK.bytes) {
    const measures = await encode(converter.quick, job, QUICK.ms + 1000);
    if (measures.durationMs <= QUICK.ms) return measures;
  }
  const measures = await encode(converter.slow, job, LONGEST_MS + 1000);
  if (measures.durationMs > LONGEST_MS) {
    throw new MediaFault('voice_too_long', 'A voice note can be at most 15 minutes long.');
  }
  return measures;
}

/** The minimum is for staff's notes only: a customer's is kept however short. */
export function refuseShortVoice({ durationMs }: VoiceMeasures): void {
  if (durationMs < limits.voiceMinMs - SLACK_MS.under) {
    throw new MediaFault('voice_too_short', 'A voice note must be at least 1 second long.');
  }
}
