import { DeviceEventEmitter, NativeModules, Platform, Vibration } from 'react-native';
import { withRealServer } from '../../../test/phones';
import { eventually } from '../../../test/simulated-phone';
import { noticeTray } from '../../native/notice-tray';
import { noticesOf } from '../notices';
import { callsOf } from './calls';

// The libraries' own JavaScript runs, on these stand-ins for their native halves.
jest.mock('react-native-incall-manager', () => {
  const { NativeModules: modules } = require('react-native');
  const asked: string[] = [];
  const note = (_: object, name: string) =>
    name === 'asked' ? asked : (first = '') => asked.push(`${name}(${first})`);
  modules.InCallManager = new Proxy({}, { get: note });
  return jest.requireActual('react-native-incall-manager');
});
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const noTransceivers = { transceiversInfo: [], newTransceivers: [] };
const rtp = { id: 'rtp', rtpParameters: { codecs: [], headerExtensions: [], encodings: [], rtcp: {} } };
const webrtc = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  requestPermission: async () => true,
  getUserMedia: (_: unknown, give: (id: string, tracks: object[]) => void) =>
    give('stream', [{ id: 'microphone', kind: 'audio', enabled: true }]),
  peerConnectionInit: () => true,
  peerConnectionAddTrack: () => ({
    transceiverOrder: 0,
    sender: rtp,
    transceiver: { sender: rtp, receiver: rtp },
  }),
  peerConnectionSetRemoteDescription: async (_: number, sdpInfo: object) => ({ ...noTransceivers, sdpInfo }),
  peerConnectionCreateAnswer: async () => ({
    ...noTransceivers,
    sdpInfo: { type: 'answer', sdp: 'no routes' },
  }),
  async peerConnectionSetLocalDescription(pcId: number, sdpInfo: object) {
    const sdp = { type: 'answer', sdp: 'every route' };
    const gathered = { pcId, iceGatheringState: 'complete', sdp };
    setTimeout(() => DeviceEventEmitter.emit('peerConnectionIceGatheringChanged', gathered));
    return { ...noTransceivers, sdpInfo };
  },
  mediaStreamTrackSetEnabled: jest.fn(),
  mediaStreamRemoveTrack: jest.fn(),
  mediaStreamTrackRelease: jest.fn(),
  mediaStreamRelease: jest.fn(),
  peerConnectionClose: jest.fn(),
};
NativeModules.WebRTCModule = webrtc;

const lab = withRealServer();
const notifee = require('@notifee/react-native').default;
const android = Platform.OS === 'android';

async function desk() {
  const workspace = await lab.bed.createWorkspace({ members: { maya: 'agent' } });
  const { carrier } = await lab.bed.addVirtualNumber(workspace.id, workspace.members.maya.id);
  const phone = await lab.phoneOf(workspace.members.maya);
  const calls = callsOf(phone.session);
  await phone.joined();
  return { phone, carrier, calls };
}

test('a phone rings, stops before it takes the audio for talking, and frees the microphone', async () => {
  const request = jest
    .spyOn(require('react-native').PermissionsAndroid, 'request')
    .mockImplementation(async (name) => (/BLUETOOTH/.test(name) ? 'denied' : 'granted'));
  if (android) jest.spyOn(Platform, 'Version', 'get').mockReturnValue(31);
  jest.spyOn(require('react-native-webrtc/lib/commonjs/Logger').default, 'enable').mockReturnValue(undefined);
  const { carrier, calls } = await desk();
  const { asked } = NativeModules.InCallManager;
  const id = await carrier.ring('+15550100', { sdp: 'their offer' });
  await eventually(() => expect(asked).toEqual([`startRingtone${android ? 'WithVibration' : ''}(_BUNDLE_)`]));
  await calls.accept(calls.store.getState().ringing[0]!.id);
  expect(await carrier.heard('answer', id)).toMatchObject({ sdp: 'every route' });
  expect(request.mock.calls.flat().includes('android.permission.BLUETOOTH_CONNECT')).toBe(android);

  calls.setMuted(true);
  expect(webrtc.mediaStreamTrackSetEnabled).toHaveBeenLastCalledWith(-1, 'microphone', false);
  for (const on of [true, false]) {
    calls.setSpeaker(on);
    await eventually(() => expect(asked.at(-1)).toBe(`setForceSpeakerphoneOn(${Number(on)})`));
    if (!android) expect(asked.at(-2)).toBe(`${on ? 'stop' : 'start'}ProximitySensor()`);
  }

  const vibrate = jest.spyOn(Vibration, 'vibrate').mockClear();
  await carrier.ring(null, { id: 'second' });
  await eventually(() => expect(vibrate).toHaveBeenCalledWith());
  await carrier.hangUp('second');
  await eventually(() => expect(calls.store.getState().ringing).toEqual([]));

  await carrier.hangUp(id);
  await eventually(() => expect(asked.at(-1)).toBe('stop()'));
  expect(asked.slice(1, 3)).toEqual(['stopRingtone()', 'start(audio)']);
  expect(asked).toHaveLength(android ? 6 : 8);
  expect(webrtc.peerConnectionClose).toHaveBeenCalledTimes(1);
  expect(webrtc.mediaStreamTrackRelease).toHaveBeenCalledWith('microphone');
  await eventually(() => expect(notifee.stopForegroundService).toHaveBeenCalledTimes(android ? 1 : 0));
});

test('out of sight, a ringing notice gives way to a missed one, whose tap opens the log', async () => {
  const tray = new Map<string, string>();
  jest
    .spyOn(noticeTray, 'show')
    .mockImplementation(async ({ id, title, body }) => void tray.set(id, `${title}: ${body}`));
  jest
    .spyOn(noticeTray, 'dismiss')
    .mockImplementation(async (matches) => tray.forEach((_, id) => matches(id) && tray.delete(id)));
  const { phone, carrier } = await desk();
  const open = { conversation: jest.fn(), calls: jest.fn() };
  const stop = noticesOf(phone.session).followTaps(phone.workspace.workspaceId, open);
  phone.hardware.foreground.setState(false);

  const id = await carrier.ring(null);
  await eventually(() => expect([...tray.values()]).toEqual(['Number withheld: Incoming call']));
  await carrier.hangUp(id);
  await eventually(() => expect([...tray.values()]).toEqual(['Number withheld: Missed call']));
  noticeTray.tapped.setState([...tray.keys()][0]!);
  expect(open.calls).toHaveBeenCalledTimes(1);
  stop();
});
