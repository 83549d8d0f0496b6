import { parseInput, pushTokenSchema, type PushStatus, type PushTokenInput } from '@zvono/contract';
import type { Request, Router } from 'express';
import type { ServerContext } from '../../context';
import { sendJson } from '../../http/response';
import { getBearerToken, hashSecret } from '../../http/tokens';

export function registerPushTokenRoutes(router: Router, { db, settings }: ServerContext): void {
    const hasGateway = settings.PUSH_GATEWAY_URL !== undefined;

    async function setPushToken(request: Request, device: PushTokenInput | null): Promise<void> {
        await db.transact(request, (transaction) =>
            transaction.queryRows('select set_push_token($1, $2, $3)', [
                hashSecret(getBearerToken(request)),
                device?.platform,
                device?.token,
            ]),
        );
    }

    router.get('/push-status', async (request, response) => {
        // Goes through the database because that is what verifies the session.
        sendJson(
            response,
            await db.readRow(request, 'select $1::boolean as "hasGateway"', [hasGateway]),
        );
    });

    router.put('/push-token', async (request, response) => {
        const device = parseInput(pushTokenSchema, request.body);
        // Without a gateway a token has no use. The app registers again at every start.
        await setPushToken(request, hasGateway ? device : null);
        response.json({ hasGateway } satisfies PushStatus);
    });

    router.delete('/push-token', async (request, response) => {
        await setPushToken(request, null);
        response.status(204).end();
    });
}
