import { Refusal, type ServerInfo } from '@zvono/contract';
import type { Router } from 'express';
import type { ServerContext } from '../context';

export function registerStatusRoutes(router: Router, { ownerPool, settings }: ServerContext): void {
    router.get('/health', async (_request, response) => {
        await ownerPool.query('select 1').catch(() => {
            throw new Refusal('unavailable');
        });
        response.json({ status: 'ok' });
    });

    router.get('/info', (_request, response) => {
        response.json({ ministryName: settings.MINISTRY_NAME } satisfies ServerInfo);
    });
}
