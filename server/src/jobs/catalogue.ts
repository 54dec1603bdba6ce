import { attachmentCleanUp } from '../attachments/clean-up';
import { eraseDeletedContacts } from '../contacts/deleted';
import type { Job } from './job';

export const allJobs: Job<never>[] = [attachmentCleanUp, eraseDeletedContacts];
