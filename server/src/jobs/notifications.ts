import type { JobTable } from './job';

export const notificationsJobs: JobTable = {};
