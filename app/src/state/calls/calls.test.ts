import type { Call } from '@staff-messaging/contract/calls';
import fc from 'fast-check';
import { CallHardware } from '../../../test/call-hardware';
import { withRealServer } from '../../../test/phones';
import { eventually, type SimulatedPhone } from '../../../test/simulated-phone';
import { voiceOf } from '../voice/voice';
import { createCalls } from './calls';
import { onUntoldMissedCall } from './missed';

const DANA = '+15550100';
const lab = withRealServer();

async function withCalls(phone: SimulatedPhone) {
  const hardware = new CallHardware();
  const calls = createCalls(phone.session, hardware);
  await phone.joined();
  const state = calls.store.getState;
  const rings = (count = 1) =>
    eventually(() => {
      expect(state().ringing).toHaveLength(count);
      return state().ringing.at(-1)?.id ?? '';
    });
  const reaches = (part: object) => eventually(() => expect(state()).toMatchObject(part));
  return { phone, hardware, calls, state, rings, reaches };
}

async function desk() {
  const workspace = await lab.bed.createWorkspace({ members: { maya: 'agent' } });
  const { maya } = workspace.members;
  const number = await lab.bed.addVirtualNumber(workspace.id, maya.id);
  const log = async () =>
    (await maya.api.get<{ items: Call[] }>('/calls', { workspaceId: workspace.id })).items;
  const logs = (...rows: Partial<Call>[]) => eventually(async () => expect(await log()).toMatchObject(rows));
  const mine = await withCalls(await lab.phoneOf(maya));
  async function answered() {
    const id = await number.carrier.ring(DANA, { sdp: 'their offer' });
    await mine.calls.accept(await mine.rings());
    await mine.reaches({ held: { phase: 'active' } });
    return id;
  }
  return { ...mine, workspace, maya, number, carrier: number.carrier, log, logs, answered };
}

test('answering on one phone stops the other, and the controls reach the media and the carrier', async () => {
  const { maya, carrier, calls, hardware, rings, reaches, logs } = await desk();
  const other = await withCalls(await lab.phoneOf(maya));
  const id = await carrier.ring(DANA, { sdp: 'their offer' });
  await other.rings();
  await eventually(() => expect(hardware.bell).toBe('aloud'));

  await calls.accept(await rings());
  expect(await carrier.heard('answer', id)).toMatchObject({ sdp: 'our description' });
  await reaches({ ringing: [], held: { phase: 'active', farE164: DANA } });
  await other.reaches({ ringing: [], held: null });

  calls.setMuted(true);
  calls.setSpeaker(true);
  [...'12#'].forEach(calls.sendDigit);
  const digits = () => carrier.commands.all.flatMap((each) => (each.type === 'digits' ? each.digits : []));
  await eventually(() => expect(digits()).toEqual(['1', '2', '#']));
  expect(hardware).toMatchObject({ bell: null, audio: { speaker: true } });
  expect(hardware.media).toMatchObject([{ heard: 'their offer', muted: true }]);

  calls.hangUp();
  await carrier.heard('hangup', id);
  await logs({ state: 'ended' });
  expect([hardware.idle, other.hardware.idle]).toEqual([true, true]);
});

test('a placed call rings back until it is answered, and holds voice notes off', async () => {
  const { phone, number, carrier, calls, hardware, reaches } = await desk();
  await calls.place(number, DANA);
  const dial = await carrier.heard('dial');
  expect(dial).toMatchObject({ from: number.e164, to: DANA, sdp: 'our description' });
  await eventually(() => expect(hardware.audio?.ringback).toBe(true));
  await carrier.answer(dial.id, 'their answer');
  await eventually(() => expect(hardware.audio?.ringback).toBe(false));
  expect(hardware.media[0]?.heard).toBe('their answer');

  const { recorder } = voiceOf(phone.session);
  recorder.start({ workspaceId: number.workspaceId, conversationId: 'any' }, 'locked');
  await reaches({ notice: { kind: 'inCall' } });
  await eventually(() => expect(recorder.store.getState().recording).toBeNull());

  await carrier.hangUp(dial.id);
  await reaches({ held: null, notice: { kind: 'ended' } });
  await eventually(() => expect(hardware.idle).toBe(true));
});

test('a second call leaves the first alone unless it is accepted', async () => {
  const { carrier, calls, hardware, state, rings, reaches, logs, answered } = await desk();
  const first = await answered();
  await carrier.ring(null);
  const second = await rings();
  await eventually(() => expect(hardware.bell).toBe('gently'));
  calls.decline(second);
  await logs({ state: 'declined' }, { state: 'active' });
  expect([state().held?.phase, hardware.media[0]?.closed]).toEqual(['active', false]);

  await carrier.ring('+15550199');
  await calls.accept(await rings());
  await carrier.heard('hangup', first);
  await reaches({ held: { phase: 'active', farE164: '+15550199' } });
  // This bridge offered no sound, so no microphone was opened for it.
  expect(hardware.media).toMatchObject([{ closed: true }]);
});

test('whatever stops a call is told, and logged as it was', async () => {
  const { phone, number, carrier, calls, hardware, reaches, log, logs } = await desk();
  hardware.microphoneAllowed = false;
  await calls.place(number, DANA);
  await reaches({ held: null, notice: { kind: 'microphoneRefused' } });
  expect(await log()).toEqual([]);
  hardware.microphoneAllowed = true;

  phone.link.failNext('POST /api/calls', 'lose_reply');
  await calls.place(number, DANA);
  await carrier.heard('hangup', (await carrier.heard('dial')).id);
  await logs({ state: 'ended', answeredAt: null });
  await reaches({ held: null });
  await phone.joined();

  for (const [status, code] of [
    [422, 'bad_number'],
    [503, 'call_failed'],
  ] as const) {
    carrier.behave({ fault: { status, errorCode: code } });
    await calls.place(number, DANA);
    await reaches({ held: null, notice: { kind: 'failed', code } });
    await eventually(async () => expect((await log())[0]).toMatchObject({ state: 'failed', problem: code }));
  }
  await eventually(() => expect(hardware.idle).toBe(true));
});

test('a personal number opens the dialler and logs a call of no length', async () => {
  const { workspace, maya, calls, hardware, logs } = await desk();
  await calls.place(await lab.bed.addPersonalNumber(workspace.id, maya.id), DANA);
  expect(hardware).toMatchObject({ dialled: [DANA], media: [] });
  await logs({ direction: 'out', toE164: DANA, state: 'ended', durationSec: 0 });
});

test('no call outlives lost media, a hang-up while offline or a crash', async () => {
  const { phone, carrier, calls, hardware, reaches, answered } = await desk();
  const cut = await answered();
  hardware.report('unsteady');
  await reaches({ held: { unsteady: true } });
  hardware.report('lost');
  await reaches({ held: null, notice: { kind: 'lost' } });
  await carrier.heard('hangup', cut);

  const offline = await answered();
  phone.setNetwork(false);
  calls.hangUp();
  await eventually(() => expect(hardware.idle).toBe(true));
  phone.setNetwork(true);
  await carrier.heard('hangup', offline);

  const crashed = await answered();
  await phone.restart();
  await withCalls(phone);
  await carrier.heard('hangup', crashed);
});

test('after time away, a ringing call rings and a missed one is told once', async () => {
  const { phone, carrier, rings, logs } = await desk();
  const told: unknown[] = [];
  onUntoldMissedCall(phone.session, (notice) => told.push(notice.from));
  await phone.joined();
  await eventually(async () => expect(await phone.workspace.cache.get('missedCallsTold')).toBe('[]'));

  for (const [before, from] of [DANA, '+15550199'].entries()) {
    phone.setNetwork(false);
    await carrier.hangUp(await carrier.ring(from));
    phone.setNetwork(true);
    await eventually(() => expect(told.length).toBeGreaterThan(before));
  }
  expect(told).toEqual([DANA, '+15550199']);

  phone.setNetwork(false);
  await carrier.ring(null);
  phone.setNetwork(true);
  await rings();
  await logs({ state: 'ringing' }, { state: 'missed' }, { state: 'missed' });
});

test('in any order of steps, one microphone at most is open and everything ends', async () => {
  const { number, carrier, calls, hardware, state, reaches, log } = await desk();
  const rung: string[] = [];
  const steps = {
    ring: async () => rung.push(await carrier.ring(DANA, { sdp: 'their offer' })),
    giveUp: () => rung.length > 0 && carrier.hangUp(rung.shift()!),
    accept: () => state().ringing[0] && calls.accept(state().ringing[0].id),
    decline: () => state().ringing[0] && calls.decline(state().ringing[0].id),
    place: () => calls.place(number, DANA),
    hangUp: () => calls.hangUp(),
    roundTrip: log,
  };
  const names = Object.keys(steps) as (keyof typeof steps)[];
  await fc.assert(
    fc.asyncProperty(fc.array(fc.constantFrom(...names), { minLength: 6, maxLength: 10 }), async (order) => {
      for (const name of order) await steps[name]();
      calls.hangUp();
      for (const id of rung.splice(0)) await carrier.hangUp(id);
      await reaches({ held: null, ringing: [] });
      await eventually(async () => {
        expect((await log()).filter((call) => ['ringing', 'active'].includes(call.state))).toEqual([]);
        expect(hardware.idle).toBe(true);
      });
      expect(hardware.mostOpen).toBeLessThanOrEqual(1);
    }),
    { seed: 7, numRuns: 12, endOnFailure: true },
  );
});
