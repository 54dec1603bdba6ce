import { useEffect, useRef, type ReactElement } from 'react';
import type { ChatLine } from '../site/view';
import { reportRead } from './site-api';

interface ChatThreadProps {
  lines: ChatLine[];
  /** Whether the company's messages are reported as read once they are on show. */
  reading: boolean;
}

export function ChatThread({ lines, reading }: ChatThreadProps): ReactElement {
  const reported = useRef(new Set<string>());
  useEffect(() => {
    for (const line of lines) {
      if (!reading || !line.unread || reported.current.has(line.id)) continue;
      reported.current.add(line.id);
      reportRead(line).catch(() => reported.current.delete(line.id));
    }
  }, [lines, reading]);

  return (
    <div className="thread" role="log" aria-label="Messages" tabIndex={0}>
      <div>
        {lines.length === 0 && (
          <p className="empty">Write something, and it appears in the company’s inbox.</p>
        )}
        {lines.map((line) => (
          <article key={line.id} className={`bubble ${line.author}`}>
            <LineFile line={line} />
            {line.text && <p dir="auto">{line.text}</p>}
            <time dateTime={line.at}>{new Date(line.at).toLocaleTimeString([], { timeStyle: 'short' })}</time>
          </article>
        ))}
      </div>
    </div>
  );
}

function LineFile({ line: { file, kind } }: { line: ChatLine }): ReactElement | null {
  if (!file) return null;
  const url = `/site/files/${file.id}`;
  if (kind === 'voice') return <audio controls src={url} aria-label="Voice note" />;
  if (kind === 'video') return <video controls src={url} aria-label={file.name} />;
  return (
    <a href={url} download={file.name}>
      {kind === 'image' ? <img src={url} alt={file.name} /> : file.name}
    </a>
  );
}
