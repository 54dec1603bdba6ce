import { FormData } from 'undici';
import { hidden, type Scene, type Steps } from './scene';

export function steps({ inWorkspace, attachmentId }: Scene): Steps {
  const body = new FormData();
  body.append('file', new Blob(['Minutes']), 'minutes.txt');
  return {
    'POST /attachments': { query: `${inWorkspace}&kind=file`, body, partner: 201, outsider: 403 },
    'GET /attachments/{id}': { id: attachmentId, ...hidden },
    'GET /media/{name}': { guardedBy: 'a signed, expiring link' },
  };
}
