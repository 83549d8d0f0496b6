import type { RefusalTable } from '../core';

export const readingRefusals = {} satisfies RefusalTable;
