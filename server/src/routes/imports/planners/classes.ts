import { randomUUID } from 'node:crypto';
import {
    classSchema,
    compareNames,
    groupBy,
    normalizeForSearch,
    parseInput,
    Refusal,
} from '@zvono/contract';
import type { ImportContext } from './plan';

export type ClassRef = { id: string; name: string };

export type ClassLookup = {
    /** Refuses when the year has no such class. */
    getClass: (text: string) => ClassRef;
    /** Plans the class when the year has none of that name. */
    getOrPlanClass: (text: string) => ClassRef;
    listPlannedNames: () => string[];
    insertPlannedClasses: () => Promise<unknown>;
};

const ROMAN_LEVELS = ['i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix'];
// A level and a section: "II-3", "ii 3", "II3", "II/a", "2.3".
const LEVEL_AND_SECTION = /^(ix|iv|vi{0,3}|i{1,3}|\d(?!\d))[ ./_\p{Pd}]*(\d+|\p{L})?\.?$/iu;
// A list of classes, or a date that a spreadsheet made of a name such as "1-2".
const LIST_OR_DATE = /[,;]|^\d+[-./]\d+[-./]\d+|^\d+[-.][a-z]{3}$/i;

/** Equal for every spelling of one level and section. */
function buildClassKey(name: string): string {
    const text = normalizeForSearch(name.normalize('NFKC'));
    const [, level, section = ''] = LEVEL_AND_SECTION.exec(text) ?? [];
    if (level) return `${ROMAN_LEVELS.indexOf(level) + 1 || level} ${section}`;
    return (text.match(/\p{L}+|\d+/gu) ?? []).join(' ');
}

function parseNewClassName(text: string): string {
    if (LIST_OR_DATE.test(text)) throw new Refusal('import_class_invalid');
    const [, level, section] = LEVEL_AND_SECTION.exec(text.normalize('NFKC')) ?? [];
    return parseInput(classSchema.shape.name, section ? `${level.toUpperCase()}-${section}` : text);
}

export async function loadClassLookup({
    transaction,
    schoolId,
    yearId,
}: ImportContext): Promise<ClassLookup> {
    const storedClasses = await transaction.queryRows<ClassRef>(
        'select id, name from classes where year_id = $1',
        [yearId],
    );
    const classesByKey = groupBy(storedClasses, ({ name }) => buildClassKey(name));
    const plannedClasses: ClassRef[] = [];

    function findClass(text: string): ClassRef | undefined {
        const matches = classesByKey.get(buildClassKey(text)) ?? [];
        if (matches.length < 2) return matches[0];
        const exactMatch = matches.find(({ name }) => name === text);
        if (!exactMatch) throw new Refusal('import_match_ambiguous');
        return exactMatch;
    }

    function planClass(text: string): ClassRef {
        const schoolClass = { id: randomUUID(), name: parseNewClassName(text) };
        plannedClasses.push(schoolClass);
        classesByKey.set(buildClassKey(text), [schoolClass]);
        return schoolClass;
    }

    return {
        getClass(text) {
            const schoolClass = findClass(text);
            if (!schoolClass) throw new Refusal('import_class_unknown');
            return schoolClass;
        },
        getOrPlanClass: (text) => findClass(text) ?? planClass(text),
        listPlannedNames: () => plannedClasses.map(({ name }) => name).sort(compareNames),
        insertPlannedClasses: () =>
            transaction.queryRows(
                `insert into classes (school_id, year_id, id, name)
                 select $1, $2, id, name from json_to_recordset($3) item (id uuid, name text)`,
                [schoolId, yearId, JSON.stringify(plannedClasses)],
            ),
    };
}
