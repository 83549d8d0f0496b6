import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { registerEventRoutes } from './events';

export function registerCalendarRoutes(router: Router, context: ServerContext): void {
    registerEventRoutes(router, context);
}
