import { Refusal } from '@zvono/contract';
import express, { type RequestHandler } from 'express';

const MAX_BODY_SIZE = '512kb';
const MAX_NESTING_DEPTH = 32;

const [QUOTE, BACKSLASH, ARRAY_START, ARRAY_END, OBJECT_START, OBJECT_END] = Buffer.from('"\\[]{}');

/** Runs before JSON.parse, which has no such limit and is slow on deep nesting. */
function checkNestingDepth(body: Buffer, encoding: string): void {
    // Only in UTF-8 does each of these bytes always stand for its ASCII character.
    if (encoding !== 'utf-8') throw new Refusal('malformed_request');
    let depth = 0;
    let isInString = false;
    for (let index = 0; index < body.length; index += 1) {
        const byte = body[index];
        if (byte === BACKSLASH) index += 1;
        if (byte === QUOTE) isInString = !isInString;
        if (isInString) continue;
        if (byte === ARRAY_START || byte === OBJECT_START) depth += 1;
        if (byte === ARRAY_END || byte === OBJECT_END) depth -= 1;
        if (depth > MAX_NESTING_DEPTH) throw new Refusal('malformed_request');
    }
}

export function createJsonBodyParser(): RequestHandler {
    return express.json({
        limit: MAX_BODY_SIZE,
        verify: (_request, _response, body, encoding) => checkNestingDepth(body, encoding),
    });
}
