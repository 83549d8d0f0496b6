import { Refusal } from '@zvono/contract';
import cors from 'cors';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { ServerContext } from '../context';
import { registerRoutes } from '../routes';
import type { Settings } from '../settings';
import { createErrorHandler } from './errorMapping';
import { createJsonBodyParser } from './jsonBody';
import { createRequestLimit } from './requestLimit';
import { createWebAppRouter } from './webApp';

function createSecurityHeaders(settings: Settings): RequestHandler {
    const { origin, protocol } = new URL(settings.PUBLIC_URL);
    const isHttps = protocol === 'https:';
    const sentryOrigins = settings.EXPO_PUBLIC_SENTRY_DSN
        ? [new URL(settings.EXPO_PUBLIC_SENTRY_DSN).origin]
        : [];
    return helmet({
        strictTransportSecurity: isHttps,
        contentSecurityPolicy: {
            directives: {
                imgSrc: ["'self'", 'data:', 'blob:'],
                connectSrc: [
                    "'self'",
                    'data:',
                    'blob:',
                    origin.replace(/^http/, 'ws'),
                    ...sentryOrigins,
                ],
                upgradeInsecureRequests: isHttps ? [] : null,
            },
        },
    });
}

export function createHttpApp(context: ServerContext): Express {
    const { settings, logger } = context;
    const app = express();
    app.set('trust proxy', settings.TRUST_PROXY_HOPS);
    app.set('etag', false);
    app.use(createSecurityHeaders(settings));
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
    app.use('/app', createWebAppRouter());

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
