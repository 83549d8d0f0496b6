import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { registerInboxRoutes } from './inbox';
import { registerPushTokenRoutes } from './pushTokens';

export function registerNotificationsRoutes(router: Router, context: ServerContext): void {
    registerInboxRoutes(router, context);
    registerPushTokenRoutes(router, context);
}
