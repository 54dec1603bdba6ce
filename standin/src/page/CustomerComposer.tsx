import type { AttachmentKind } from '@staff-messaging/contract/attachments';
import { useRef, useState, type ReactElement } from 'react';
import { sendFile, writeText, type Persona } from './site-api';

interface CustomerComposerProps {
  persona: Persona;
}

function kindOf({ type }: File): AttachmentKind {
  if (type.startsWith('image/')) return 'image';
  return type.startsWith('video/') ? 'video' : 'file';
}

export function CustomerComposer({ persona }: CustomerComposerProps): ReactElement {
  const [text, setText] = useState('');
  const [problem, setProblem] = useState('');
  const [recorder, setRecorder] = useState<MediaRecorder>();
  const picker = useRef<HTMLInputElement>(null);

  function attempt(action: () => Promise<void>): void {
    if (!persona.address.trim()) return setProblem('Fill in your number or address first.');
    setProblem('');
    action().catch((error: Error) => setProblem(`Not sent. ${error.message}`));
  }

  async function write(): Promise<void> {
    if (!text.trim()) return;
    setText('');
    await writeText(persona, text).catch((error: unknown) => {
      setText((typedSince) => text + typedSince);
      throw error;
    });
  }

  async function record(): Promise<void> {
    const microphone = await navigator.mediaDevices.getUserMedia({ audio: true });
    const started = new MediaRecorder(microphone);
    started.ondataavailable = ({ data }): void =>
      attempt(() => sendFile(persona, 'voice', new File([data], 'voice-note', { type: data.type })));
    started.onstop = (): void => {
      for (const track of microphone.getTracks()) track.stop();
      setRecorder(undefined);
    };
    started.start();
    setRecorder(started);
  }

  function discard(running: MediaRecorder): void {
    running.ondataavailable = null;
    running.stop();
  }

  return (
    <div className="composer">
      {problem && (
        <p className="notice danger" role="alert">
          {problem}
        </p>
      )}
      <textarea
        aria-label="Message"
        placeholder="Message"
        dir="auto"
        rows={2}
        value={text}
        onChange={({ target }) => setText(target.value)}
        onKeyDown={(event) => {
          if (event.key !== 'Enter' || event.shiftKey || event.nativeEvent.isComposing) return;
          event.preventDefault();
          attempt(write);
        }}
      />
      <input
        ref={picker}
        type="file"
        hidden
        onChange={({ target }) => {
          const file = target.files?.[0];
          if (file) attempt(() => sendFile(persona, kindOf(file), file));
          target.value = '';
        }}
      />
      {recorder ? (
        <div className="tools">
          <button onClick={() => discard(recorder)}>Discard</button>
          <span className="recording">Recording…</span>
          <button className="main" onClick={() => recorder.stop()}>
            Send voice note
          </button>
        </div>
      ) : (
        <div className="tools">
          <button onClick={() => picker.current?.click()}>Photo or file</button>
          <button onClick={() => attempt(record)}>Record</button>
          <button className="main" onClick={() => attempt(write)}>
            Send
          </button>
        </div>
      )}
    </div>
  );
}
