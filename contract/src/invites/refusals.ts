import type { RefusalTable } from '../core';

export const invitesRefusals = {} satisfies RefusalTable;
