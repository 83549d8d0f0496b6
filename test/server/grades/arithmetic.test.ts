import { calculateAverage, calculateOverallAverage } from '@zvono/contract';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { createTestDatabase } from '../../support/database';

const database = await createTestDatabase();
afterAll(database.drop);

const RUN_OPTIONS = { seed: 433, numRuns: 400 };
const gradeValues = fc.array(fc.integer({ min: 1, max: 5 }), { maxLength: 48, size: 'max' });

test("a subject average equals PostgreSQL's exact arithmetic", async () => {
    const property = fc.asyncProperty(gradeValues, async (values) => {
        const [{ expected }] = await database.queryRows(
            'select (round(avg(value), 2) * 100)::integer as expected from unnest($1::integer[]) value',
            [values],
        );
        expect(calculateAverage(values)).toBe(expected);
    });
    await fc.assert(property, RUN_OPTIONS);
});

test("the overall average equals PostgreSQL's exact arithmetic", async () => {
    const property = fc.asyncProperty(
        fc.array(gradeValues, { maxLength: 16 }),
        async (subjects) => {
            const [{ expected }] = await database.queryRows(
                `select (round(avg((
                select round(avg(value::integer), 2) from json_array_elements_text(subject)
             )), 2) * 100)::integer as expected
             from json_array_elements($1) subject`,
                [JSON.stringify(subjects)],
            );
            expect(calculateOverallAverage(subjects.map(calculateAverage))).toBe(expected);
        },
    );
    await fc.assert(property, RUN_OPTIONS);
});
