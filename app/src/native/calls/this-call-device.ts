import { Linking } from 'react-native';
import type { CallDevice } from '../../lib/calls/call-device';
import { microphone } from '../voice/microphone';
import { ring, takeAudio } from './call-audio';
import { askForHeadsets } from './headsets';
import { openWebRtcMedia } from './webrtc-media';

export const thisCallDevice: CallDevice = {
  async askMicrophone() {
    const granted = await microphone.askPermission();
    if (granted) await askForHeadsets();
    return granted;
  },
  openMedia: openWebRtcMedia,
  ring,
  takeAudio,
  openDialler: (e164) => Linking.openURL(`tel:${e164}`),
};
