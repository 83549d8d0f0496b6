import { onlineManager } from '@tanstack/react-query';
import { Refusal, type RefusalBody } from '@zvono/contract';
import {
    create as createAxios,
    isAxiosError,
    isCancel,
    type AxiosRequestConfig,
    type AxiosResponse,
} from 'axios';
import { getLanguage } from '@/src/i18n';
import { ApiError, convertToApiError } from './apiError';
import { getAppServices } from './appServices';
import { getToken, reportRejectedToken } from './credentials';

const REQUEST_TIMEOUT_MS = 15_000;
export const TRANSFER_TIMEOUT_MS = 180_000;

/** Per-call options that hooks pass through a service function: abort signal, headers, progress. */
export type RequestOptions = AxiosRequestConfig;

const client = createAxios({ timeout: REQUEST_TIMEOUT_MS });

/** Undefined for a response that is not from the API, such as a proxy's error page. */
function readRefusalBody({ headers, data }: AxiosResponse): RefusalBody | undefined {
    if (!String(headers['content-type']).includes('json')) return undefined;
    const body = data instanceof ArrayBuffer ? JSON.parse(new TextDecoder().decode(data)) : data;
    return body?.code ? body : undefined;
}

/** Resolves with the response body or rejects with an ApiError. */
export async function sendRequest<Result>(config: AxiosRequestConfig): Promise<Result> {
    const { apiUrl, httpAdapter } = getAppServices();
    const token = getToken();
    const headers = {
        ...config.headers,
        'Accept-Language': getLanguage(),
        Authorization: token && `Bearer ${token}`,
    };
    try {
        const response = await client.request({
            ...config,
            baseURL: apiUrl,
            adapter: httpAdapter,
            headers,
        });
        onlineManager.setOnline(true);
        return response.data;
    } catch (error) {
        const response = isAxiosError(error) ? error.response : undefined;
        if (isCancel(error)) throw error;
        const body = response && readRefusalBody(response);
        onlineManager.setOnline(body !== undefined);
        if (!body) throw convertToApiError(new Refusal('unavailable'));
        if (body.code === 'not_signed_in') reportRejectedToken(token);
        throw new ApiError(response.status, body);
    }
}
