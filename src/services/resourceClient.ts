import type { List } from '@zvono/contract';
import { sendRequest, type RequestOptions } from './http';

export type ResourceClient<Row, Input, Filter, Patch = Partial<Input>> = {
    /** The name that queries and `changed` events use for these rows. */
    resource: string;
    list: (filter: Filter, options?: RequestOptions) => Promise<Row[]>;
    create: (input: Input, options?: RequestOptions) => Promise<Row>;
    update: (patch: Patch & { id: string }, options?: RequestOptions) => Promise<Row>;
    remove: (id: string, options?: RequestOptions) => Promise<void>;
};

export async function fetchList<Row>(
    url: string,
    filter: unknown,
    options?: RequestOptions,
): Promise<Row[]> {
    return (await sendRequest<List<Row>>({ ...options, url, params: filter })).items;
}

export function createResourceClient<Row, Input, Filter, Patch = Partial<Input>>(
    url: string,
): ResourceClient<Row, Input, Filter, Patch> {
    return {
        resource: url.slice(1),
        list: (filter, options) => fetchList(url, filter, options),
        create: (data, options) => sendRequest({ ...options, method: 'POST', url, data }),
        update: ({ id, ...data }, options) =>
            sendRequest({ ...options, method: 'PATCH', url: `${url}/${id}`, data }),
        remove: (id, options) => sendRequest({ ...options, method: 'DELETE', url: `${url}/${id}` }),
    };
}
