import { randomUUID } from 'node:crypto';
import { parseInput, Refusal } from '@zvono/contract';
import { AxiosError } from 'axios';

/**
 * An in-memory API. Without a handler, a path is a collection of rows with list, create, update
 * and delete; a list is filtered by the query parameters that its rows have as fields.
 */
export function createFakeApi() {
    const collections = new Map();
    const handlers = new Map();
    const requests = [];

    function handleCollection({ method, path, params, body }) {
        const [, name, id] = path.split('/');
        const { rows, schema } = collections.get(`/${name}`) ?? { rows: [] };
        if (method === 'GET' && !id) {
            const filters = Object.entries(params).filter(([, value]) => value !== undefined);
            return {
                items: rows.filter((row) =>
                    filters.every(([field, value]) => !(field in row) || row[field] === value),
                ),
            };
        }
        if (method === 'POST') {
            rows.push({ id: randomUUID(), ...(schema ? parseInput(schema, body) : body) });
            return rows.at(-1);
        }
        const index = rows.findIndex((row) => row.id === id);
        if (index < 0) throw new Refusal('not_found');
        return method === 'DELETE' ? void rows.splice(index, 1) : Object.assign(rows[index], body);
    }

    async function handleRequest(config) {
        const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
        const request = {
            method: config.method.toUpperCase(),
            path: config.url,
            params: config.params ?? {},
            body,
            headers: config.headers,
        };
        requests.push(request);
        const response = {
            config,
            statusText: '',
            headers: { 'content-type': 'application/json' },
        };
        try {
            const result = await (
                handlers.get(`${request.method} ${request.path}`) ?? handleCollection
            )(request);
            const data = config.responseType ? result : JSON.parse(JSON.stringify(result ?? null));
            return { ...response, status: 200, data };
        } catch (error) {
            const refusalResponse =
                error instanceof Refusal
                    ? { ...response, status: error.status, data: error.toBody('en') }
                    : undefined;
            throw new AxiosError(error.message, undefined, config, undefined, refusalResponse);
        }
    }

    return {
        requests,
        httpAdapter: handleRequest,
        /** `schema`, a contract schema, validates the bodies posted to `path`. */
        setRows: (path, rows, schema?) => void collections.set(path, { rows, schema }),
        /** `route` is like "GET /account". A thrown Refusal is sent as one; any other error is a network failure. */
        setHandler: (route, handler) => void handlers.set(route, handler),
    };
}
