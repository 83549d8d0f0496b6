import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { registerReadingItemRoutes } from './items';
import { registerReadingMarkRoutes } from './marks';

export function registerReadingRoutes(router: Router, context: ServerContext): void {
    registerReadingItemRoutes(router, context);
    registerReadingMarkRoutes(router, context);
}
