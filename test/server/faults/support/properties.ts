import { LANGUAGES, Refusal } from '@zvono/contract';
import fc from 'fast-check';
import { expect } from 'vitest';

// For a deeper search: PROPERTY_SEED=2 PROPERTY_RUN_FACTOR=20 npx vitest run test/server/faults
const SEED = Number(process.env.PROPERTY_SEED ?? 1);
const RUN_FACTOR = Number(process.env.PROPERTY_RUN_FACTOR ?? 1);

/** The test's name varies the seed. Nothing is shrunk, since a run can change the database. */
export function checkProperty<Value>(
    arbitrary: fc.Arbitrary<Value>,
    runCount: number,
    checkValue: (value: Value) => Promise<void>,
) {
    const testName = Buffer.from(expect.getState().currentTestName);
    return fc.assert(fc.asyncProperty(arbitrary, checkValue), {
        seed: testName.reduce((seed, byte) => Math.imul(seed, 31) + byte, SEED),
        numRuns: runCount * RUN_FACTOR,
        unbiased: true,
        endOnFailure: true,
    });
}

/** A client error with the contract's status and wording, and nothing else. */
export function expectClearRefusal(status: number, body) {
    expect(status, JSON.stringify(body)).toBeLessThan(500);
    const refusal = new Refusal(body.code, body);
    expect(status).toBe(refusal.status);
    expect(LANGUAGES.map((language) => refusal.toBody(language))).toContainEqual(body);
    expect(body.message).not.toMatch(/{{|undefined|NaN|Invalid Date/);
}

export function expectSuccessOrRefusal({ status, text }: { status: number; text: string }) {
    if (status < 300) return;
    const body = JSON.parse(text);
    const isImportPreview = status === 422 && 'rows' in body;
    if (isImportPreview) expect(body.message).toEqual(expect.any(String));
    else expectClearRefusal(status, body);
}
