import type { RefusalTable } from '../core';

export const gradesRefusals = {} satisfies RefusalTable;
