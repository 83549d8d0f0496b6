import type { RefusalTable } from '../core';

export const newsRefusals = {} satisfies RefusalTable;
