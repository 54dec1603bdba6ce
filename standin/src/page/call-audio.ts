const TONE_HZ = 440;
const GATHERING_MS = 3000;
const SILENCE_DB = -70;

/** One call's sound, both ways, over WebRTC. */
export class CallAudio {
  private readonly peer = new RTCPeerConnection();
  private readonly context = new AudioContext();
  private readonly analyser = new AnalyserNode(this.context, { fftSize: 8192, smoothingTimeConstant: 0 });
  private readonly speaker = new Audio();
  private voice: MediaStream | undefined;

  constructor(private readonly sendsTone: boolean) {
    this.peer.ontrack = ({ track }): void => {
      const stream = new MediaStream([track]);
      this.speaker.srcObject = stream;
      this.speaker.autoplay = true;
      this.context.createMediaStreamSource(stream).connect(this.analyser);
    };
  }

  /** Our answer to `offer`, or with none our own offer. The bridge contract carries no later candidates, so it waits for them. */
  async describe(offer?: string): Promise<string | undefined> {
    this.voice = this.sendsTone ? this.tone() : await navigator.mediaDevices.getUserMedia({ audio: true });
    for (const track of this.voice.getTracks()) this.peer.addTrack(track, this.voice);
    if (offer) await this.peer.setRemoteDescription({ type: 'offer', sdp: offer });
    const gathered = new Promise<void>((resolve) => {
      this.peer.onicecandidate = ({ candidate }): void => (candidate ? undefined : resolve());
      setTimeout(resolve, GATHERING_MS);
    });
    await this.peer.setLocalDescription();
    await gathered;
    return this.peer.localDescription?.sdp;
  }

  async takeAnswer(sdp: string): Promise<void> {
    if (this.peer.signalingState === 'have-local-offer')
      await this.peer.setRemoteDescription({ type: 'answer', sdp });
  }

  /** The strongest pitch that the company's side is sending, in hertz, or null for silence. */
  pitch(): number | null {
    const levels = new Float32Array(this.analyser.frequencyBinCount);
    this.analyser.getFloatFrequencyData(levels);
    const loudest = Math.max(...levels);
    if (loudest < SILENCE_DB) return null;
    return (levels.indexOf(loudest) * this.context.sampleRate) / this.analyser.fftSize;
  }

  close(): void {
    for (const track of this.voice?.getTracks() ?? []) track.stop();
    this.speaker.srcObject = null;
    this.peer.close();
    void this.context.close();
  }

  private tone(): MediaStream {
    const oscillator = new OscillatorNode(this.context, { frequency: TONE_HZ });
    const line = this.context.createMediaStreamDestination();
    oscillator.connect(new GainNode(this.context, { gain: 0.2 })).connect(line);
    oscillator.start();
    return line.stream;
  }
}
