import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { registerActivityRoutes } from './activities';
import { registerActivityMemberRoutes } from './members';
import { registerActivityNoteRoutes } from './notes';

export function registerActivitiesRoutes(router: Router, context: ServerContext): void {
    registerActivityRoutes(router, context);
    registerActivityMemberRoutes(router, context);
    registerActivityNoteRoutes(router, context);
}
