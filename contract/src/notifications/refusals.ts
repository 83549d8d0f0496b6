import type { RefusalTable } from '../core';

export const notificationsRefusals = {} satisfies RefusalTable;
