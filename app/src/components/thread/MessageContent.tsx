import type { ReactElement } from 'react';
import type { ThreadRow } from '../../state/thread-rows';
import { AttachmentBubble } from '../attachments/AttachmentBubble';
import { mediaGlyphs } from '../message-marks';
import { VoiceBubble } from '../voice/VoiceBubble';
import { bubbleLook } from './bubble-look';
import { MessageStamp } from './MessageStamp';
import { MessageText } from './MessageText';

/** What is inside a bubble, by the message's type. */
export function MessageContent({ row }: { row: ThreadRow }): ReactElement {
  // Keyed, since the list reuses a row's components for other messages.
  if (row.type === 'voice') return <VoiceBubble key={row.clientId} row={row} />;
  return (
    <>
      {row.type in mediaGlyphs && <AttachmentBubble key={row.clientId} row={row} />}
      {row.body ? <MessageText body={row.body} look={bubbleLook(row)} /> : null}
      <MessageStamp row={row} />
    </>
  );
}
