import { Platform } from 'react-native';
import { hardware, lengthMs } from '../../../test/voice/audio-hardware';
import { bytesOf, dana, mei, VoicePhone, wait } from '../../../test/voice/voice-phone';
import { UNDO_MS } from '../../lib/voice/timing';

let phone: VoicePhone;
beforeEach(async () => {
  phone = await VoicePhone.open();
});

const seconds = (note: { files?: never[] } | null | undefined) => lengthMs(bytesOf(note?.files)) / 1000;
const send = async (to = dana) => {
  phone.recorder.send(to.conversationId);
  await wait(0);
};

test('records mono AAC at 32 kbit/s, as ADTS, outside the cache', async () => {
  await phone.record(100);
  expect([...hardware.recorders][0].options).toMatchObject({
    extension: '.aac',
    numberOfChannels: 1,
    bitRate: 32_000,
    directory: 'document',
    outputFormat: Platform.OS === 'ios' ? 'aac ' : 'aac_adts',
  });
});

test.each([
  ['a call or an alarm', () => hardware.interrupt(), () => hardware.resume()],
  ['the lock button', () => phone.background(), () => phone.foreground()],
  ['a company call', () => void phone.voice.silence(), () => undefined],
  ['leaving the screen', () => phone.recorder.leave(dana.conversationId), () => undefined],
  ['switching workspace', () => phone.switchWorkspace(), () => undefined],
  ['an expired sign-in', () => phone.expireAndSignIn(), () => undefined],
  ['the system’s recorder dying', () => [...hardware.recorders][0].die(), () => undefined],
  ['a crash', () => phone.crash(), () => undefined],
])('%s at 20 s leaves a 20 s draft, which survives a restart and is not sent', async (_, interrupt, end) => {
  await phone.record(20_000);
  await interrupt();
  await wait(5000);
  end();
  await wait(5000);
  expect(phone.recorder.store.getState().recording).toBeNull();
  expect(hardware.microphoneOn()).toBe(false);

  await phone.crash();
  expect(phone.draft().durationMs / 1000).toBeCloseTo(20, 0);
  expect(seconds(phone.draft())).toBeCloseTo(20, 0);
  expect(phone.queued).toEqual([]);
  await send();
  expect(seconds(phone.queued[0].media)).toBeCloseTo(20, 0);
});

test('the screen stays on for a minute’s recording, and may sleep after it', async () => {
  await phone.record(60_000);
  expect(hardware.screenKeptOn).toBe(true);
  await send();
  expect(hardware).toMatchObject({ screenKeptOn: false, sessionActive: false });
});

test('a note goes to the conversation where it began, whatever is opened next', async () => {
  await phone.record(3000);
  phone.recorder.send(dana.conversationId);
  phone.switchWorkspace();
  await phone.record(2000, mei);
  await send(mei);
  expect(phone.queued).toMatchObject([dana, mei]);
  expect(phone.queued.map(({ media }) => Math.round(seconds(media)))).toEqual([3, 2]);
});

test('an empty file is a visible error and queues nothing, and earlier parts are kept', async () => {
  await phone.record(2000, mei);
  phone.recorder.pause();
  await wait(0);
  hardware.fault = 'empty';
  for (const to of [dana, mei]) {
    await phone.record(3000, to);
    await send(to);
    expect(phone.notice).toBe('nothingRecorded');
  }
  expect(phone.queued).toEqual([]);
  expect(phone.draft(dana)).toBeUndefined();
  expect(phone.draft(mei).durationMs / 1000).toBeCloseTo(2, 0);
});

test.each([null, 'stopThrows'])(
  '3 s are sent as 3 s though a stopped recorder reports 0 (%s)',
  async (fault) => {
    await phone.record(3000, dana, 'held');
    hardware.fault = fault;
    await send();
    const [{ media }] = phone.queued;
    expect(media.durationMs / 1000).toBeCloseTo(3, 1);
    expect(new Set(media.waveform).size).toBeGreaterThan(5);
    expect(hardware.disk.size).toBe(1);
  },
);

test('a finger lifted while the permission prompt is up leaves nothing running', async () => {
  hardware.permission = 'undetermined';
  await phone.record(2000, dana, 'held');
  await send();
  hardware.answerPrompt(true);
  await wait(3000);
  expect(hardware.recorders.size).toBe(0);
  expect(phone.queued).toEqual([]);
  expect(phone.notice).toBe('tooShort');
});

test.each([
  ['permissionRefused', { permission: 'denied' }],
  ['microphoneFailed', { fault: 'busy' }],
])('says %s when it cannot start', async (notice, trouble) => {
  Object.assign(hardware, trouble);
  await phone.record(1000);
  expect(phone.notice).toBe(notice);
  expect(phone.recorder.store.getState().recording).toBeNull();
  expect(hardware.recorders.size).toBe(0);
});

test('interrupted at 14:00 and continued, it warns and stops at 15:00 with all the audio', async () => {
  await phone.record(14 * 60_000);
  hardware.interrupt();
  await wait(1000);
  await phone.record(31_000);
  expect(hardware.haptics).toContain('warning');
  await wait(60_000);
  expect(phone.notice).toBe('full');
  expect(phone.draft().files).toHaveLength(2);
  expect(seconds(phone.draft())).toBeGreaterThan(899.7);
  expect(seconds(phone.draft())).toBeLessThanOrEqual(900);
  await phone.record(2000);
  expect(hardware.takes).toHaveLength(2);
  expect(phone.queued).toEqual([]);
});

test('under a second is discarded with a hint', async () => {
  await phone.record(900, dana, 'held');
  await send();
  expect(phone.notice).toBe('tooShort');
  expect([phone.queued, phone.draft(), hardware.disk.size]).toEqual([[], undefined, 0]);
});

test('a deleted note can be brought back for a few seconds, and then its files go', async () => {
  await phone.record(3000);
  phone.recorder.remove(dana.conversationId);
  await wait(UNDO_MS - 100);
  phone.recorder.undoRemove(dana.conversationId);
  await wait(UNDO_MS);
  expect(seconds(phone.draft())).toBeCloseTo(3, 0);
  phone.recorder.remove(dana.conversationId);
  await wait(UNDO_MS);
  expect([phone.draft(), hardware.disk.size]).toEqual([undefined, 0]);
});

test('a full disk is reported, and the note can be sent once there is room', async () => {
  await phone.record(3000);
  phone.device.diskFull = true;
  await send();
  expect(phone.notice).toBe('notSaved');
  phone.device.diskFull = false;
  await send();
  expect(seconds(phone.queued[0].media)).toBeCloseTo(3, 0);
});

test('cancelling a send puts the note back into review', async () => {
  await phone.record(3000);
  await send();
  phone.recorder.cancelSend(phone.queued[0]);
  await wait(0);
  expect(phone.queued).toEqual([]);
  expect(seconds(phone.draft())).toBeCloseTo(3, 0);
  expect(hardware.disk.size).toBe(1);
});

test.each([0, 1, 2])('killed after %i writes of a cancelled send, the note is there once', async (writes) => {
  await phone.record(3000);
  await send();
  phone.device.writesUntilKill = writes;
  phone.recorder.cancelSend(phone.queued[0]);
  await wait(0);
  await phone.crash();
  const notes = [phone.draft(), phone.queued[0]?.media].filter(Boolean);
  expect(notes.map((note) => Math.round(seconds(note)))).toEqual([3]);
});

test('a cancelled note takes the place of one just deleted, and a recording does not hold a cancel up', async () => {
  await phone.record(3000);
  await send();
  await phone.record(2000);
  phone.recorder.remove(dana.conversationId);
  await wait(1000);
  phone.recorder.cancelSend(phone.queued[0]);
  await wait(UNDO_MS);
  expect(seconds(phone.draft())).toBeCloseTo(3, 0);

  await send();
  await phone.record(2000);
  phone.recorder.cancelSend(phone.queued[0]);
  await wait(0);
  expect([phone.queued, hardware.microphoneOn()]).toEqual([[], true]);
});

test('the time for which an interrupted app was suspended is no part of the note’s length', async () => {
  await phone.record(20_000);
  hardware.interrupt();
  await wait(0);
  jest.setSystemTime(Date.now() + 20 * 60_000);
  await wait(1000);
  expect(phone.draft().durationMs / 1000).toBeCloseTo(20, 0);
});

test('a tap straight after a deletion does not send the deleted note', async () => {
  await phone.record(3000);
  phone.recorder.remove(dana.conversationId);
  await wait(1000);
  phone.recorder.start(dana, 'held');
  await send();
  expect([phone.queued, phone.draft()]).toEqual([[], undefined]);
});

test('a released note is shown at once, under the id that the outbox then gives it', async () => {
  await phone.record(3000, dana, 'held');
  phone.recorder.send(dana.conversationId);
  const { onItsWay } = phone.recorder.store.getState();
  await wait(0);
  expect(phone.queued).toMatchObject([{ ...dana, clientId: onItsWay.clientId }]);
  expect(phone.recorder.store.getState().onItsWay).toBeNull();
});
