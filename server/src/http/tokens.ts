import { createHash } from 'node:crypto';
import { Refusal } from '@zvono/contract';
import type { Request } from 'express';

export function hashSecret(secret: string): Buffer {
    return createHash('sha256').update(secret).digest();
}

export function getBearerToken(request: Request): string {
    const token = /^Bearer (\S{1,128})$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw new Refusal('not_signed_in');
    return token;
}
