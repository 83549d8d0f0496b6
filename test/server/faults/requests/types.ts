import type { Backend } from '../../../support/database';
import type { TestSchool, TestUser } from '../../../support/school';

export type RouteRequest = {
    /** The school's admin by default. */
    user?: Pick<TestUser, 'token'>;
    /** The value of the path parameter. */
    param?: string;
    /** The query of a GET or an upload, and otherwise the JSON body. */
    input?: object;
    file?: Uint8Array;
    fileName?: string;
    /** Sent as they are, in place of what `input` and `file` would give. */
    rawQuery?: string;
    rawBody?: string | Uint8Array;
    headers?: Record<string, string>;
};

export type School = TestSchool & { backend: Backend };

/** Valid requests by route. `createRecord` sends the valid POST of a path and returns the new id. */
export type RequestTable = Record<
    string,
    (
        school: School,
        createRecord: (path: string) => Promise<string>,
    ) => RouteRequest | Promise<RouteRequest>
>;
