import { Linking } from 'react-native';
import type { CallDevice } from '../../lib/calls/call-device';
import { microphone } from '../voice/microphone';
import { ring, takeAudio } from './call-audio';
import { openWebRtcMedia } from './webrtc-media';

export const thisCallDevice: CallDevice = {
  askMicrophone: () => microphone.askPermission(),
  openMedia: openWebRtcMedia,
  ring,
  takeAudio,
  openDialler: (e164) => Linking.openURL(`tel:${e164}`),
};
