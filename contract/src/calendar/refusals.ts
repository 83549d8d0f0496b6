import type { RefusalTable } from '../core';

export const calendarRefusals = {} satisfies RefusalTable;
