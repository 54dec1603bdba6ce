import {
  AudioModule,
  type AudioRecorder,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { Microphone, Take, TakeAudio } from '../../lib/voice/audio-device';
import { levelOfDecibels } from '../../lib/voice/waveform';
import { watchAudioFocus } from './audio-focus';
import { holdAudioSession } from './audio-session';
import { recordingFormat } from './recording-format';

/** A take's id is its path below the documents folder, whose own location changes with each update on iOS. */
const idOf = (uri: string): string => uri.split('/').slice(-2).join('/');
const fileOf = (takeId: string): File => new File(Paths.document, takeId);

function newRecorder(): AudioRecorder {
  // Only expo-audio's hook lifts the platform's options to the top level; the constructor expects that done.
  const { ios, android, web: _web, ...shared } = recordingFormat;
  return new AudioModule.AudioRecorder({ ...shared, ...(Platform.OS === 'ios' ? ios : android) });
}

async function open(onLost: () => void): Promise<Take> {
  const session = holdAudioSession('recording');
  const cleanUps = [session.release];
  const close = (): void => cleanUps.splice(0).forEach((cleanUp) => cleanUp());
  try {
    await session.ready;
    const recorder = newRecorder();
    // expo-audio restarts any recorder that it still knows when an interruption ends, so none is kept.
    cleanUps.unshift(() => recorder.release());
    await recorder.prepareToRecordAsync();
    const id = idOf(recorder.uri ?? '');
    const endings = recorder.addListener('recordingStatusUpdate', onLost);
    cleanUps.unshift(() => endings.remove());
    if (Platform.OS === 'android') cleanUps.unshift(watchAudioFocus(onLost));
    recorder.record();
    return {
      id,
      read(): ReturnType<Take['read']> {
        const { durationMillis, metering } = recorder.getStatus();
        if (recorder.isRecording)
          return { durationMs: durationMillis, level: levelOfDecibels(metering ?? -Infinity) };
        // iOS sends no event for a call or an alarm, and the status may go on counting the time since.
        onLost();
        return { durationMs: 0, level: 0 };
      },
      async stop(): Promise<void> {
        endings.remove();
        // A recorder that fails to stop is still released, and the frames written so far are readable.
        await recorder.stop().catch(() => undefined);
        close();
      },
    };
  } catch (error) {
    close();
    throw error;
  }
}

export const microphone: Microphone = {
  async askPermission(): Promise<boolean> {
    return (
      (await getRecordingPermissionsAsync()).granted || (await requestRecordingPermissionsAsync()).granted
    );
  },
  open,
  isTakenElsewhere: (): Promise<boolean> => Promise.resolve(false),
  async collect(takeId: string): Promise<TakeAudio | null> {
    const file = fileOf(takeId);
    if (!file.exists || file.size === 0) return null;
    return { uri: file.uri, mime: 'audio/aac', extension: recordingFormat.extension };
  },
  async erase(takeId: string): Promise<void> {
    const file = fileOf(takeId);
    if (file.exists) file.delete();
  },
};
