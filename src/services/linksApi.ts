import type { Link, LinkInput } from '@zvono/contract';
import { sendRequest, type RequestOptions } from './http';
import { createResourceClient } from './resourceClient';

export const linksApi = createResourceClient<Link, LinkInput, { schoolId: string }>('/links');

export function saveLinkOrder(ids: string[], options?: RequestOptions): Promise<void> {
    return sendRequest({ ...options, method: 'PUT', url: '/links/order', data: { ids } });
}

export function saveLinkFavourite(
    { id, favourite }: Pick<Link, 'id' | 'favourite'>,
    options?: RequestOptions,
): Promise<void> {
    const method = favourite ? 'PUT' : 'DELETE';
    return sendRequest({ ...options, method, url: `/links/${id}/favourite` });
}
