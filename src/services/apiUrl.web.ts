/** The server that serves the web app also serves the API. */
export function getApiUrl(): string {
    return window.location.origin;
}
