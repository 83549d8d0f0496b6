import type { BrowserContext, Page } from '@playwright/test';

/** Fails API requests and new sockets. Unlike setOffline, it lets the app's own files load. */
export async function blockApi(scope: Page | BrowserContext) {
    await scope.route(
        (url) => !url.pathname.startsWith('/app'),
        (route) => route.abort(),
    );
    await scope.routeWebSocket('**/socket', (socket) => socket.close());
}
