import type { RefusalTable } from '../core';

export const linksRefusals = {} satisfies RefusalTable;
