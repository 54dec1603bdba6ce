import type { CallMedia, MediaHealth, MediaRequest } from '../../lib/calls/call-device';
import { openPeer } from './peer';

/** An ICE server that is out of reach must not hold the call up: it goes ahead with the routes found by then. */
const GATHERING_MS = 3000;

const healthOf: Partial<Record<RTCPeerConnectionState, MediaHealth>> = {
  connected: 'flowing',
  disconnected: 'unsteady',
  failed: 'lost',
};

function gathered(connection: RTCPeerConnection): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, GATHERING_MS);
    const check = (): void => {
      if (connection.iceGatheringState !== 'complete') return;
      clearTimeout(timer);
      resolve();
    };
    connection.addEventListener('icegatheringstatechange', check);
    check();
  });
}

export async function openWebRtcMedia({ iceServers, onHealth }: MediaRequest): Promise<CallMedia> {
  const { connection, microphone, close } = await openPeer(iceServers);
  connection.addEventListener('connectionstatechange', () => {
    const health = healthOf[connection.connectionState];
    if (health) onHealth(health);
  });
  return {
    close,
    async describe(offer) {
      if (offer) await connection.setRemoteDescription({ type: 'offer', sdp: offer });
      await connection.setLocalDescription(
        await (offer ? connection.createAnswer() : connection.createOffer()),
      );
      await gathered(connection);
      return connection.localDescription?.sdp ?? null;
    },
    takeAnswer: (sdp) => connection.setRemoteDescription({ type: 'answer', sdp }),
    setMuted(muted) {
      microphone.enabled = !muted;
    },
  };
}
