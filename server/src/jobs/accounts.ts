import type { JobTable } from './job';

export const accountsJobs: JobTable = {};
