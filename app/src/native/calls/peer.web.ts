import type { IceServer } from '@staff-messaging/contract/calls';
import { bestEffort } from '../../lib/lifetime';
import { farEnd } from './far-end.web';
import type { Peer } from './peer';

export async function openPeer(iceServers: IceServer[]): Promise<Peer> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  const switchOff = (): void => stream.getTracks().forEach((track) => track.stop());
  try {
    const [microphone] = stream.getAudioTracks();
    if (!microphone) throw new Error('There is no microphone');
    const connection = new RTCPeerConnection({ iceServers });
    connection.addTrack(microphone, stream);
    connection.ontrack = ({ track }): void => {
      farEnd.srcObject = new MediaStream([track]);
      bestEffort(farEnd.play());
    };
    return {
      connection,
      microphone,
      close(): void {
        connection.close();
        switchOff();
      },
    };
  } catch (error) {
    switchOff();
    throw error;
  }
}
