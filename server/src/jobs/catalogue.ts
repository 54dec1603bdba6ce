import { mediaCopy } from '../attachments/inbound';
import { attachmentCleanUp } from '../attachments/clean-up';
import { trimAuditTrail } from '../audit/trail';
import { mailSignInCode } from '../auth/by-code';
import { sweepSignIns } from '../auth/sweep';
import { hangUpCall } from '../calls/commands';
import { watchCall } from '../calls/watch';
import { eraseDeletedContacts } from '../contacts/deleted';
import { deliverMessage } from '../delivery/deliver';
import { forgetEarlyStatuses } from '../delivery/statuses';
import { readMailbox } from '../mailbox/reader';
import { forgetWebChatUsage } from '../web-chat/rate-limits';
import type { Job } from './job';

export const allJobs: Job<never>[] = [
  mailSignInCode,
  sweepSignIns,
  trimAuditTrail,
  mediaCopy,
  deliverMessage,
  forgetEarlyStatuses,
  attachmentCleanUp,
  eraseDeletedContacts,
  watchCall,
  hangUpCall,
  readMailbox,
  forgetWebChatUsage,
];
