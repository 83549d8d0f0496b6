import type { RouteRequest } from './types';

function buildQuery(input: object = {}) {
    const entries = Object.entries(input).filter(([, value]) => value !== undefined);
    return new URLSearchParams(
        entries.map(([name, value]) => [
            name,
            typeof value === 'string' ? value : JSON.stringify(value),
        ]),
    );
}

function buildBody({ input, file, fileName = 'upload' }: RouteRequest) {
    if (!file) return new Blob([JSON.stringify(input)], { type: 'application/json' });
    const form = new FormData();
    form.append('file', new Blob([file]), fileName);
    return form;
}

/** `route` is a method and a path pattern, such as "PATCH /grades/:id". */
export async function sendRequest(baseUrl: string, route: string, request: RouteRequest) {
    const [method, pattern] = route.split(' ');
    const url = new URL(baseUrl);
    url.pathname = pattern.replace(/:\w+/, () => request.param);
    url.search =
        request.rawQuery ??
        (method === 'GET' || request.file ? `${buildQuery(request.input)}` : '');
    const response = await fetch(url, {
        method,
        body: method === 'GET' ? undefined : (request.rawBody ?? buildBody(request)),
        headers: { Authorization: `Bearer ${request.user.token}`, ...request.headers },
        redirect: 'manual',
    });
    return { status: response.status, text: await response.text() };
}
