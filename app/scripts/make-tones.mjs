// Writes the ringtone and the ringback tone to assets/sounds. Needs the `lame` MP3 encoder on PATH.
import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const RATE = 16_000;
const sine = (hertz, time) => Math.sin(2 * Math.PI * hertz * time);

/** A struck bar: a quick rise, a slow fall, and an overtone that dies first. */
function chime(hertz, time) {
  if (time < 0) return 0;
  const overtone = 0.3 * sine(hertz * 4, time) * Math.exp(-20 * time);
  return Math.min(1, time / 0.005) * Math.exp(-7 * time) * (sine(hertz, time) + overtone);
}

const phrase = [659.3, 880, 1108.7, 880];
const ringtone = (time) =>
  [0, 0.8]
    .flatMap((start) => phrase.map((hertz, place) => 0.42 * chime(hertz, time - start - place * 0.15)))
    .reduce((sum, level) => sum + level);

const ringback = (time) => 0.15 * sine(425, time) * Math.max(0, Math.min(1, time / 0.02, (1 - time) / 0.02));

function write(name, seconds, levelAt) {
  const samples = Int16Array.from({ length: seconds * RATE }, (_, at) => 32_767 * levelAt(at / RATE));
  const path = fileURLToPath(new URL(`../assets/sounds/incallmanager_${name}.mp3`, import.meta.url));
  const options = ['--quiet', '-r', '-s', String(RATE / 1000), '-m', 'm', '-b', '24'];
  execFileSync('lame', [...options, '-', path], { input: samples });
}

write('ringtone', 3, ringtone);
write('ringback', 4, ringback);
