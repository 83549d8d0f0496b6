import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

// Half of libuv's four threads, so that a burst of sign-ins cannot stall file reads and DNS.
const limitConcurrency = pLimit(2);

/** Uses the library's defaults: argon2id with 19 MiB and two passes. */
export function hashPassword(password: string): Promise<string> {
    return limitConcurrency(() => hash(password.normalize()));
}

/** Without `passwordHash` it does the same work, so that timing does not reveal a missing login. */
export async function verifyPassword(
    passwordHash: string | undefined,
    password: string,
): Promise<boolean> {
    if (passwordHash) return limitConcurrency(() => verify(passwordHash, password.normalize()));
    await hashPassword(password);
    return false;
}
