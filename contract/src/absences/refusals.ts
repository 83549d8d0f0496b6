import type { RefusalTable } from '../core';

export const absencesRefusals = {} satisfies RefusalTable;
