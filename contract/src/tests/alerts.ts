import type { AlertTable } from '../core';

export const testsAlerts: AlertTable = {};
