import { callTiming, isLive } from '@staff-messaging/contract/calls';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { advance, type CallEvent, type CallProgress } from './rules';

const at = (ms: number) => new Date(ms).toISOString();
const tick: CallEvent = { type: 'tick', holderGone: false };

const incoming = (rung: string[]): CallProgress => ({
  ...{ direction: 'in', state: 'ringing', problem: null, startedAt: at(0), answeredAt: null, durationSec: 0 },
  ...{ userId: rung.length === 1 ? rung[0]! : null, rung, declinedBy: [], holderId: null, renewedAt: null },
  ...{ farSdp: 'offer', nearSdp: null },
});
const outgoing: CallProgress = {
  ...incoming([]),
  direction: 'out',
  userId: 'ann',
  holderId: 'ann-1',
  farSdp: null,
};

const userId = fc.constantFrom('ann', 'bob', 'stranger');
const phone = fc
  .tuple(userId, fc.constantFrom(1, 2))
  .map(([who, n]) => ({ userId: who, signInId: `${who}-${n}` }));
const event: fc.Arbitrary<CallEvent> = fc.oneof(
  phone.map((from) => ({ type: 'accept' as const, ...from, sdp: from.signInId })),
  phone.map(({ signInId }) => ({ type: 'renew' as const, signInId })),
  fc.record({ type: fc.constantFrom('decline', 'end'), userId }),
  fc.constant({ type: 'far_answer', sdp: 'answer' }),
  fc.record({
    type: fc.constant('far_hangup'),
    reason: fc.constantFrom(null, 'busy', 'bad_number', 'constructor'),
  }),
  fc.constant({ type: 'refused', problem: 'call_failed' }),
  fc.record({ type: fc.constant('tick'), holderGone: fc.constantFrom(false, false, true) }),
);
const start = fc.constantFrom(incoming([]), incoming(['ann']), incoming(['ann', 'bob']), outgoing);
const story = fc.array(fc.tuple(fc.constantFrom(0, 1, 4000, 29_999, 30_000, 60_000), event), {
  maxLength: 12,
});

const mayFollow = {
  ringing: ['ringing', 'active', 'ended', 'missed', 'declined', 'failed'],
  active: ['active', 'ended', 'failed'],
};

test('the rules hold under any order of accept, decline, hang-up, failure and timeout', () => {
  const reached = new Set<string>();
  const holds = fc.property(start, story, (first, events) => {
    let call = first;
    let now = 0;
    let hangups = 0;
    // The watching job's last look, after which nothing may be left open.
    for (const [waitMs, happened] of [...events, [callTiming.unleasedMs, tick] as const]) {
      now += waitMs;
      const { call: next, hangup } = advance(call, happened, at(now));
      if (hangup) hangups++;

      if (call.state === 'ringing' || call.state === 'active')
        expect(mayFollow[call.state]).toContain(next.state);
      else expect(next).toBe(call);
      expect(advance(next, happened, at(now))).toEqual({ call: next });
      if (call.holderId) expect([next.holderId, next.userId]).toEqual([call.holderId, call.userId]);
      expect(next.userId).not.toBe('stranger');
      if (call.state === 'ringing' && now >= callTiming.ringMs) expect(next.state).toBe('missed');
      if (call.state === 'ringing' && next.state === 'active' && call.direction === 'in')
        expect(call.declinedBy).not.toContain(next.userId);
      // The bridge hears of every ending but its own.
      const ending = isLive(call) && !isLive(next);
      expect(hangup !== undefined).toBe(ending && happened.type !== 'far_hangup');
      if (ending && next.answeredAt && !next.problem)
        expect(next.durationSec).toBe(Math.round((now - Date.parse(next.answeredAt)) / 1000));
      call = next;
    }

    expect(isLive(call)).toBe(false);
    expect(hangups).toBeLessThanOrEqual(1);
    expect([call.farSdp, call.nearSdp]).toEqual([null, null]);
    if (call.state !== 'ended') expect([call.answeredAt, call.durationSec]).toEqual([null, 0]);
    reached.add(`${call.direction} ${call.state}`);
  });
  fc.assert(holds, { seed: 7, numRuns: 2000 });
  expect(reached.size).toBe(8);
});

test('a renewed call lasts, and a lost one is logged up to the last word from its phone', () => {
  let { call } = advance(outgoing, { type: 'far_answer' }, at(5000));
  for (let now = 20_000; now <= 200_000; now += callTiming.renewMs) {
    call = advance(call, tick, at(now)).call;
    call = advance(call, { type: 'renew', signInId: 'ann-1' }, at(now)).call;
  }
  call = advance(call, { type: 'renew', signInId: 'ann-2' }, at(250_000)).call;
  expect(advance(call, tick, at(259_999)).call.state).toBe('active');
  expect(advance(call, tick, at(260_000)).call).toMatchObject({
    state: 'ended',
    problem: 'connection_lost',
    durationSec: 195,
  });
});

test('a client that never renews keeps its call, for up to four hours', () => {
  const { call } = advance(incoming(['ann']), { type: 'accept', userId: 'ann', signInId: 'ann-1' }, at(0));
  expect(advance(call, tick, at(callTiming.unleasedMs - 1)).call.state).toBe('active');
  expect(advance(call, tick, at(callTiming.unleasedMs)).call.state).toBe('ended');
});
