import type { RefusalTable } from '../core';

export const timetableRefusals = {} satisfies RefusalTable;
