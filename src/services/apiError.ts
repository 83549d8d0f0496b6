import { Refusal, type RefusalBody, type RefusalCode, type TextParams } from '@zvono/contract';
import { getLanguage } from '@/src/i18n';

/** A failed request. `message` is in the user's language. */
export class ApiError extends Error {
    readonly status: number;
    readonly code: RefusalCode;
    readonly field?: string;
    readonly params?: TextParams;

    constructor(status: number, body: RefusalBody) {
        super(body.message);
        this.status = status;
        this.code = body.code;
        this.field = body.field;
        this.params = body.params;
    }
}

/** Gives any thrown value a message that can be shown to the user. */
export function convertToApiError(error: unknown): ApiError {
    if (error instanceof ApiError) return error;
    const refusal = error instanceof Refusal ? error : new Refusal('server_error');
    return new ApiError(refusal.status, refusal.toBody(getLanguage()));
}

/** True when the request may not have reached the server, or may succeed if it is repeated. */
export function isTransientError(error: unknown): boolean {
    const { status } = convertToApiError(error);
    return status >= 500 || status === 429;
}
