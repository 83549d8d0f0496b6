import type { RefusalTable } from '../core';

export const recordBookRefusals = {} satisfies RefusalTable;
