import { parseInput, pushTokenSchema, type PushStatus } from '@zvono/contract';
import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { sendJson } from '../../http/response';
import { getBearerToken, hashSecret } from '../../http/tokens';

export function registerPushTokenRoutes(router: Router, { db, settings }: ServerContext): void {
    const hasGateway = settings.PUSH_GATEWAY_URL !== undefined;

    router.get('/push-status', async (request, response) => {
        // Goes through the database because that is what verifies the session.
        sendJson(
            response,
            await db.readRow(request, 'select $1::boolean as "hasGateway"', [hasGateway]),
        );
    });

    router.put('/push-token', async (request, response) => {
        const { platform, token } = parseInput(pushTokenSchema, request.body);
        // Without a gateway a token has no use. The app registers again at every start.
        const params = [hashSecret(getBearerToken(request)), platform, hasGateway ? token : null];
        await db.transact(request, (transaction) =>
            transaction.queryRows('select set_push_token($1, $2, $3)', params),
        );
        response.json({ hasGateway } satisfies PushStatus);
    });
}
