import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { registerConversationRoutes } from './conversations';
import { registerExcuseRoutes } from './excuses';
import { registerMessageFrames } from './frames';
import { registerMessageRoutes } from './messages';

export function registerMessagesRoutes(router: Router, context: ServerContext): void {
    registerConversationRoutes(router, context);
    registerMessageRoutes(router, context);
    registerExcuseRoutes(router, context);
    registerMessageFrames(context);
}
