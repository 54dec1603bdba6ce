import { FRAME_MS, framesOf, hardware } from '../../../test/voice/audio-hardware';
import { VoicePhone, wait } from '../../../test/voice/voice-phone';
import { localNote } from './playables';

let phone: VoicePhone;
beforeEach(async () => {
  phone = await VoicePhone.open();
});

function received(id: string, durationMs: number, next?: object) {
  const uri = `file:///documents/${id}.m4a`;
  hardware.disk.set(uri, framesOf(Array.from({ length: durationMs / FRAME_MS }, (_, at) => at * FRAME_MS)));
  return { id, inbound: true, parts: async () => [{ uri, durationMs }], next: () => next };
}
const heardSecond = () => hardware.audible().map((player) => Math.round(player.moment / 1000));
const state = () => phone.player.store.getState();

test('plays one note at a time, in silent mode too, and resumes where each stopped', async () => {
  const [first, second] = [received('first', 10_000), received('second', 10_000)];
  phone.player.play(first);
  await wait(4000);
  expect(hardware.mode.playsInSilentMode).toBe(true);
  phone.player.play(second);
  await wait(1000);
  expect(heardSecond()).toEqual([1]);
  phone.player.play(first);
  await wait(1000);
  expect(heardSecond()).toEqual([5]);
});

test('goes on to the next note, and remembers the speed and what was played', async () => {
  phone.player.play(received('first', 4000, received('second', 8000)));
  await wait(0);
  phone.player.cycleSpeed();
  phone.player.cycleSpeed();
  await wait(3000);
  expect([state().current.id, heardSecond()]).toEqual(['second', [2]]);
  await wait(4000);
  expect([state().current, hardware.sessionActive]).toEqual([null, false]);
  await phone.crash();
  expect(state()).toMatchObject({ speed: 2, played: new Set(['first', 'second']) });
});

test('plays and seeks across a draft’s parts, which Android’s player cannot seek in', async () => {
  await phone.record(4000);
  phone.recorder.pause();
  await wait(6000);
  await phone.record(4000);
  phone.recorder.pause();
  await wait(0);
  phone.player.play(localNote('draft', phone.session.files, phone.draft().files));
  await wait(5000);
  expect(heardSecond()).toEqual([11]);
  phone.player.seek('draft', 2000);
  await wait(1000);
  expect(heardSecond()).toEqual([3]);
  expect(state().positions.draft / 1000).toBeCloseTo(3, 0);
});

test.each([
  ['a recording', () => phone.record(100)],
  ['a company call', () => phone.voice.silence()],
  ['a phone call', () => hardware.interrupt()],
  ['the background', () => phone.background()],
])('stops for %s, and does not start again by itself', async (_, interrupt) => {
  phone.player.play(received('note', 10_000));
  await wait(2000);
  await interrupt();
  phone.foreground();
  await wait(1000);
  expect([state().current, heardSecond()]).toEqual([null, []]);
  expect(state().positions.note).toBe(2000);
});

test('a note that cannot be fetched or read says so, and stays unplayed', async () => {
  const broken = [
    () => Promise.reject(new Error('offline')),
    async () => [{ uri: 'gone', durationMs: 1000 }],
  ];
  for (const parts of broken) {
    phone.player.play({ id: 'note', inbound: true, parts });
    await wait(100);
    expect(state()).toMatchObject({ current: null, failedId: 'note', played: new Set() });
  }
});
