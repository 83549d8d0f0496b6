import { expect, type BrowserContext, type Page } from '@playwright/test';

const POLL_INTERVAL_MS = 50;
const IDLE_CALLBACK_TIMEOUT_MS = 1000;
const CACHE_WRITE_THROTTLE_MS = 1000;

const pendingUrlsByPage = new WeakMap<Page, Map<string, string>>();

/** Records the pending requests of `page`. A socket is pending until its first frame. */
export async function trackRequests(page: Page) {
    const pendingUrls = new Map();
    pendingUrlsByPage.set(page, pendingUrls);
    const removeRequest = ({ requestId }) => pendingUrls.delete(requestId);

    const devTools = await page.context().newCDPSession(page);
    devTools.on('Network.requestWillBeSent', ({ requestId, request }) =>
        pendingUrls.set(requestId, request.url),
    );
    devTools.on('Network.loadingFinished', removeRequest);
    devTools.on('Network.loadingFailed', removeRequest);
    devTools.on('Network.webSocketCreated', ({ requestId, url }) =>
        pendingUrls.set(requestId, url),
    );
    devTools.on('Network.webSocketFrameReceived', removeRequest);
    devTools.on('Network.webSocketClosed', removeRequest);
    // A socket that a document opens while it is being replaced never reports its close.
    // Playwright's own "framenavigated" event also fires for history.pushState.
    devTools.on('Page.frameNavigated', () => pendingUrls.clear());
    await devTools.send('Network.enable');
    await devTools.send('Page.enable');
}

export async function waitForMainThreadIdle(page: Page) {
    // After a click, Chromium can withhold idle callbacks until its next frame, which may never come.
    await page.evaluate(
        (timeout) => new Promise((resolve) => requestIdleCallback(resolve, { timeout })),
        IDLE_CALLBACK_TIMEOUT_MS,
    );
}

/** Resolves once no request is pending and rendering the responses has started no other. */
export async function waitForNetworkIdle(page: Page) {
    const pendingUrls = pendingUrlsByPage.get(page);
    await expect(async () => {
        expect([...pendingUrls.values()]).toEqual([]);
        await waitForMainThreadIdle(page);
        expect([...pendingUrls.values()]).toEqual([]);
    }).toPass({ intervals: [POLL_INTERVAL_MS] });
}

export async function disconnectNetwork(page: Page) {
    // A response that arrived after the offline event would mark the app as online again.
    await waitForNetworkIdle(page);
    await page.context().setOffline(true);
}

/** Resolves once the stored query cache holds `expectedTexts` and every other response. */
export async function waitForStoredCache(page: Page, expectedTexts: string[]) {
    async function listMissingTexts() {
        const stored = await page.evaluate(() => JSON.stringify(localStorage));
        return expectedTexts.filter((text) => !stored.includes(text));
    }
    await expect.poll(listMissingTexts).toEqual([]);
    await waitForNetworkIdle(page);
    // A page's timers fire in order, so this one follows the persister's throttled last write.
    await page.evaluate(
        (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)),
        CACHE_WRITE_THROTTLE_MS,
    );
}

/** Fails API requests and new sockets. Unlike setOffline, it lets the app's own files load. */
export async function blockApi(scope: Page | BrowserContext) {
    await scope.route(
        (url) => !url.pathname.startsWith('/app'),
        (route) => route.abort(),
    );
    await scope.routeWebSocket('**/socket', (socket) => socket.close());
}
