import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { registerProfileRoutes } from './account';
import { registerSessionRoutes } from './sessions';

export function registerAccountsRoutes(router: Router, context: ServerContext): void {
    registerSessionRoutes(router, context);
    registerProfileRoutes(router, context);
}
