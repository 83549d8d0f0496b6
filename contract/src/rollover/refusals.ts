import type { RefusalTable } from '../core';

export const rolloverRefusals = {} satisfies RefusalTable;
