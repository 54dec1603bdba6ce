import type { Job } from './job';

export const allJobs: Job<never>[] = [];
