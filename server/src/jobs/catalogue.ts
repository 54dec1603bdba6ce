import { mediaCopy } from '../attachments/inbound';
import { attachmentCleanUp } from '../attachments/clean-up';
import { eraseDeletedContacts } from '../contacts/deleted';
import { deliverMessage } from '../delivery/deliver';
import { forgetEarlyStatuses } from '../delivery/statuses';
import type { Job } from './job';

export const allJobs: Job<never>[] = [
  mediaCopy,
  deliverMessage,
  forgetEarlyStatuses,
  attachmentCleanUp,
  eraseDeletedContacts,
];
