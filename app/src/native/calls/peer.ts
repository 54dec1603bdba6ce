import type { IceServer } from '@staff-messaging/contract/calls';

export interface Peer {
  connection: RTCPeerConnection;
  microphone: MediaStreamTrack;
  close(): void;
}

/** A connection that sends the microphone. The library plays whatever sound arrives. */
export async function openPeer(iceServers: IceServer[]): Promise<Peer> {
  // Loaded at the first call, since it starts the native WebRTC engine.
  const webrtc: typeof import('react-native-webrtc') = require('react-native-webrtc');
  const stream = await webrtc.mediaDevices.getUserMedia({ audio: true });
  try {
    const [microphone] = stream.getAudioTracks();
    if (!microphone) throw new Error('There is no microphone');
    const connection = new webrtc.RTCPeerConnection({ iceServers });
    connection.addTrack(microphone, stream);
    return {
      // The library follows the standard in all that is used here, but declares types of its own.
      connection: connection as unknown as RTCPeerConnection,
      microphone: microphone as unknown as MediaStreamTrack,
      close(): void {
        connection.close();
        // Here, stopping a track only disables it.
        stream.release();
      },
    };
  } catch (error) {
    stream.release();
    throw error;
  }
}
