import { attachmentCleanUp } from '../attachments/clean-up';
import type { Job } from './job';

export const allJobs: Job<never>[] = [attachmentCleanUp];
