import { Refusal } from '@zvono/contract';
import cors from 'cors';
import express, { type Express } from 'express';
import type { ServerContext } from '../context';
import { registerRoutes } from '../routes';
import { createErrorHandler } from './errorMapping';
import { createJsonBodyParser } from './jsonBody';
import { createRequestLimit } from './requestLimit';
import { createApiHeaders, createPageHeaders } from './securityHeaders';
import { createWebAppRouter } from './webApp';

export function createHttpApp(context: ServerContext): Express {
    const { settings, logger } = context;
    const app = express();
    app.set('trust proxy', settings.TRUST_PROXY_HOPS);
    app.set('etag', false);

    app.use('/app', createPageHeaders(settings), createWebAppRouter());

    app.use(createApiHeaders(settings));
    if (settings.CORS_ORIGINS.length > 0) {
        app.use(
            cors({
                origin: settings.CORS_ORIGINS,
                exposedHeaders: ['Content-Disposition'],
                maxAge: 600,
            }),
        );
    }
    app.get('/', (_request, response) => response.redirect('/app/'));
    app.use((_request, response, next) => {
        response.setHeader('Cache-Control', 'no-store');
        next();
    });
    app.use(createRequestLimit(settings.SESSION_REQUESTS_PER_SECOND));
    app.use(createJsonBodyParser());
    registerRoutes(app, context);
    app.use(() => {
        throw new Refusal('not_found');
    });
    app.use(createErrorHandler(logger));
    return app;
}
