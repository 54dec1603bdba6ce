import { AudioQuality, IOSOutputFormat, type RecordingOptions } from 'expo-audio';
import { SPEECH_BITS_PER_SECOND } from '../../lib/voice/audio-device';

/**
 * AAC as a stream of ADTS frames, which is readable up to wherever a crash cut it; an .m4a is unreadable until it is
 * closed. iOS chooses the container from the extension.
 */
export const recordingFormat = {
  extension: '.aac',
  sampleRate: 22_050,
  numberOfChannels: 1,
  bitRate: SPEECH_BITS_PER_SECOND,
  isMeteringEnabled: true,
  directory: 'document',
  android: { outputFormat: 'aac_adts', audioEncoder: 'aac' },
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH },
  web: {},
} satisfies RecordingOptions;
