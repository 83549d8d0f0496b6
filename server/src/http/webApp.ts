import { extname } from 'node:path';
import { Router } from 'express';
import serveCompressed from 'express-static-gzip';
import { WEB_APP_DIRECTORY } from '../paths';

/** Serves the exported web app. Every path without an extension is a screen and gets index.html. */
export function createWebAppRouter(): Router {
    const router = Router();
    router.get('/{*screen}', (request, response, next) => {
        if (extname(request.path) && request.path !== '/index.html') return next();
        response
            .set('Cache-Control', 'no-cache')
            .sendFile('index.html', { root: WEB_APP_DIRECTORY });
    });
    router.use(
        serveCompressed(WEB_APP_DIRECTORY, {
            enableBrotli: true,
            orderPreference: ['br'],
            index: false,
            // Exported file names contain a content hash.
            serveStatic: { immutable: true, maxAge: '1y', fallthrough: false },
        }),
    );
    return router;
}
