import { callTiming, type LiveCall } from '@staff-messaging/contract/calls';
import { CallHardware } from '../../../test/call-hardware';
import { ApiFailure } from '../../api/failure';
import { singleTab } from '../../lib/single-tab';
import { createLine } from './line';
import { createRinging } from './ringing';

const call = { id: 'call', state: 'active', heldHere: true, ringsYou: false } as LiveCall;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a call stops ringing even if its end is never heard of', () => {
  const onChange = jest.fn();
  createRinging({} as never, new AbortController().signal, onChange).take({ ...call, ringsYou: true });
  jest.advanceTimersByTime(callTiming.ringMs);
  expect(onChange.mock.lastCall[0]).toHaveLength(1);
  jest.advanceTimersByTime(5000);
  expect(onChange).toHaveBeenLastCalledWith([]);
});

test('a held call lasts while its lease is renewed, and ends once it cannot be', async () => {
  const http = { get: async () => ({ items: [] }), post: jest.fn().mockResolvedValue(call) };
  const device = new CallHardware();
  const onClosed = jest.fn();
  createLine({
    session: { http, device: { tabs: singleTab() } } as never,
    device,
    id: call.id,
    audioReady: async () => undefined,
    request: async () => call,
    onRow: jest.fn(),
    onChange: jest.fn(),
    onClosed,
  }).connect();
  await jest.advanceTimersByTimeAsync(0);
  expect(http.post.mock.calls).toEqual([['/calls/call/renew']]);
  await jest.advanceTimersByTimeAsync(5 * callTiming.leaseMs);
  expect(device.idle).toBe(false);

  http.post.mockRejectedValue(new ApiFailure('offline'));
  await jest.advanceTimersByTimeAsync(callTiming.leaseMs);
  expect(onClosed.mock.calls).toEqual([[{ kind: 'lost' }]]);
  expect(device.idle).toBe(true);
});
