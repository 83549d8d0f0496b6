import type { RefusalTable } from '../core';

export const conductRefusals = {} satisfies RefusalTable;
