import type { AlertTable } from '../core';

export const conductAlerts: AlertTable = {};
