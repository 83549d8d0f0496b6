import type { RefusalTable } from '../core';

export const messagesRefusals = {} satisfies RefusalTable;
