import type { RefusalTable } from '../core';

export const activitiesRefusals = {} satisfies RefusalTable;
