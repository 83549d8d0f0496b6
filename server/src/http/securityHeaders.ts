import type { RequestHandler } from 'express';
import helmet from 'helmet';
import type { Settings } from '../settings';

function usesHttps(settings: Settings): boolean {
    return new URL(settings.PUBLIC_URL).protocol === 'https:';
}

export function createPageHeaders(settings: Settings): RequestHandler {
    const { origin } = new URL(settings.PUBLIC_URL);
    const isHttps = usesHttps(settings);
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

/** An API response is never a page, so its policy allows nothing and it omits the headers for pages. */
export function createApiHeaders(settings: Settings): RequestHandler {
    return helmet({
        strictTransportSecurity: usesHttps(settings),
        contentSecurityPolicy: {
            useDefaults: false,
            directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
        },
        crossOriginOpenerPolicy: false,
        originAgentCluster: false,
        referrerPolicy: false,
        xDnsPrefetchControl: false,
        xDownloadOptions: false,
        xFrameOptions: false,
        xPermittedCrossDomainPolicies: false,
        xXssProtection: false,
    });
}
