import type { RefusalTable } from '../core';

export const importsRefusals = {} satisfies RefusalTable;
