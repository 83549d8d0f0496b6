import { addDays } from '@zvono/contract';
import fc from 'fast-check';
import { getToday } from '../../../support/school';

const EDGE_TEXTS = [
    ...['', ' ', '\0', '\ud800', '\u202e', 'a\r\nb', '😀', 'Ђурђевдан', 'NULL', '__proto__'],
    ...["O'Neil; --", '{"a",\\}', '%_', '$1 $& ?', '{{max}}', '<b>', '=1+1', '-1', '1e999'],
    ...['2147483648', 'true', 'a@example.org', 'javascript:void(0)', 'ACDE-2345'],
];
const EDGE_NUMBERS = [0, -1, 1, 1.5, 2 ** 15, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308];
const EDGE_TIMES = ['00:00', '08:00', '23:59', '24:00', '8:00'];
// The offsets are the boundaries of the school years and terms of createSchool.
const EDGE_DATES = [
    ...['0000-01-01', '1900-01-01', '2199-12-31', '9999-12-31', '2027-02-30', 'infinity'],
    ...[-165, -101, -100, -1, 0, 1, 50, 200, 201].map((offset) => addDays(getToday(), offset)),
];
const EDGE_TIMESTAMPS = EDGE_DATES.flatMap((date) => [
    `${date}T00:00:00Z`,
    `${date}T23:59:59.999999999-23:59`,
]);

export const anyText = fc.oneof(
    { arbitrary: fc.constantFrom(...EDGE_TEXTS), weight: 4 },
    fc.string({ unit: 'binary' }),
);

export const anyValue = fc.oneof(
    fc.constantFrom(undefined, null, true, [], {}, [null], ...EDGE_NUMBERS),
    anyText,
    fc.jsonValue({ maxDepth: 2 }),
);

/** Three bytes per character that do not compress, to exceed the size of an index entry. */
function buildLongText(length: number) {
    const codes = Array.from({ length }, (_item, index) => 0x4e00 + ((index * 7919) % 20_000));
    return String.fromCharCode(...codes);
}

function createStringArbitrary({ format, pattern = '', maxLength = 1500 }, ids: string[]) {
    if (format === 'uuid') return fc.constantFrom(...ids);
    if (format === 'date') return fc.constantFrom(...EDGE_DATES);
    if (format === 'date-time') return fc.constantFrom(...EDGE_TIMESTAMPS);
    if (pattern && new RegExp(pattern).test('08:00')) return fc.constantFrom(...EDGE_TIMES);
    return fc.oneof({ arbitrary: anyText, weight: 3 }, fc.constant(buildLongText(maxLength)));
}

/** Edge values of the type that a JSON Schema describes. Most pass validation and reach the SQL. */
function createEdgeArbitrary(schema, ids: string[]): fc.Arbitrary<unknown> {
    const createArbitrary = (childSchema) => createEdgeArbitrary(childSchema, ids);
    const alternatives = schema.anyOf ?? schema.oneOf;
    if (alternatives) return fc.oneof(...alternatives.map(createArbitrary));
    if (schema.enum) return fc.constantFrom(...schema.enum);
    switch ([schema.type].flat()[0]) {
        case 'string':
            return createStringArbitrary(schema, ids);
        case 'integer':
        case 'number':
            return fc.constantFrom(...EDGE_NUMBERS);
        case 'boolean':
            return fc.boolean();
        case 'null':
            return fc.constant(null);
        case 'array':
            return fc.array(createArbitrary(schema.items), { maxLength: 3 });
        case 'object': {
            const entries = Object.entries(schema.properties ?? {});
            const shape = entries.map(([name, property]) => [name, createArbitrary(property)]);
            return fc.record(Object.fromEntries(shape), { requiredKeys: schema.required ?? [] });
        }
        default:
            return anyValue;
    }
}

function listProperties(schema): [string, unknown][] {
    const alternatives = schema.anyOf ?? schema.oneOf;
    return alternatives?.flatMap(listProperties) ?? Object.entries(schema.properties ?? {});
}

/**
 * One arbitrary for each field of the JSON Schema, nested ones included. Each gives `validValue`
 * with only that field replaced. Fields that hold an id get one of `ids`.
 */
export function listMutations(schema, validValue, ids: string[]): fc.Arbitrary<object>[] {
    function listReplacements(fieldSchema, fieldValue) {
        const edgeValues = createEdgeArbitrary(fieldSchema, ids);
        return [
            fc.oneof({ arbitrary: edgeValues, weight: 3 }, anyValue),
            ...(fieldValue ? listMutations(fieldSchema, fieldValue, ids) : []),
        ];
    }

    if (Array.isArray(validValue)) {
        const items = listReplacements(schema.items, validValue[0]);
        return [
            fc.constant([...validValue, ...validValue]),
            ...items.map((arbitrary) => arbitrary.map((item) => [item])),
        ];
    }
    return listProperties(schema).flatMap(([name, property]) =>
        listReplacements(property, validValue[name]).map((arbitrary) =>
            arbitrary.map((value) => ({ ...validValue, [name]: value })),
        ),
    );
}

/** Ids of rows of several kinds, a spelling in capitals, and an id that no row has. */
export function listEdgeIds(school) {
    const { admin, teacher, parent, foreignAdmin } = school;
    const names = Object.keys(school).filter((name) => name.endsWith('Id'));
    return [
        ...names.map((name) => school[name]),
        ...[admin.staffId, teacher.staffId, teacher.profileId, parent.profileId],
        ...[foreignAdmin.staffId, foreignAdmin.profileId],
        school.studentId.toUpperCase(),
        '00000000-0000-0000-0000-000000000000',
    ];
}
