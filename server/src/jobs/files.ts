import type { JobTable } from './job';

export const filesJobs: JobTable = {};
