export function createApiClient(baseUrl: string, token?: string) {
    /** `body` in the result is parsed JSON, or a Buffer for any other content type. */
    async function sendRequest(
        method: string,
        path: string,
        body?: unknown,
        headers: Record<string, string> = {},
    ) {
        const isJson = body !== undefined && !(body instanceof FormData);
        const response = await fetch(baseUrl + path, {
            method,
            body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
            headers: {
                ...(token && { Authorization: `Bearer ${token}` }),
                ...(isJson && { 'Content-Type': 'application/json' }),
                ...headers,
            },
        });
        const hasJson = response.headers.get('Content-Type')?.includes('json');
        return {
            status: response.status,
            headers: response.headers,
            body: hasJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
        };
    }

    return {
        get: (path: string, headers?: Record<string, string>) =>
            sendRequest('GET', path, undefined, headers),
        post: sendRequest.bind(null, 'POST'),
        put: sendRequest.bind(null, 'PUT'),
        patch: sendRequest.bind(null, 'PATCH'),
        delete: sendRequest.bind(null, 'DELETE'),
    };
}
