import { Router } from 'express';
import type { ServerContext } from '../../../../server/src/context';
import { createSocketHub } from '../../../../server/src/realtime/socketHub';
import { registerRoutes } from '../../../../server/src/routes';

/** Every registered route, such as "PATCH /grades/:id". */
export function listRoutes(context: ServerContext) {
    const router = Router();
    registerRoutes(router, { ...context, sockets: createSocketHub(context.logger) });
    return router.stack.map(({ route }) => `${route.stack[0].method.toUpperCase()} ${route.path}`);
}
