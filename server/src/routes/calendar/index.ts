import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { registerEventRoutes } from './events';
import { registerCalendarExportRoute } from './export';

export function registerCalendarRoutes(router: Router, context: ServerContext): void {
    registerCalendarExportRoute(router, context);
    registerEventRoutes(router, context);
}
