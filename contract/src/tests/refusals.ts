import type { RefusalTable } from '../core';

export const testsRefusals = {} satisfies RefusalTable;
