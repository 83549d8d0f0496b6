import type { RefusalTable } from '../core';

export const schoolRefusals = {} satisfies RefusalTable;
