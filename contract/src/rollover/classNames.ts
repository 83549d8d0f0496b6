const FINAL_LEVEL = 4;
const ROMAN_LEVELS = ['I', 'II', 'III', 'IV'];
const ARABIC_LEVELS = ['1', '2', '3', '4'];
// The level must end the word or be followed by one section letter, so "IT-1" and "Ilustracija" have none.
const LEVEL_PREFIX = /^(?:(?:IV|I{1,3})(?=$|[\s\d./–-]|[a-zа-я]$)|[1-4](?!\d))/;

/** The year of study that a name such as "II-3" or "2.b" starts with. */
export function findClassLevel(className: string): number | undefined {
    const prefix = LEVEL_PREFIX.exec(className)?.[0];
    if (!prefix) return undefined;
    return ROMAN_LEVELS.includes(prefix) ? ROMAN_LEVELS.indexOf(prefix) + 1 : Number(prefix);
}

export function isFinalClass(className: string): boolean {
    return findClassLevel(className) === FINAL_LEVEL;
}

/** "III-3" for "II-3". Undefined for a final class or a name without a level. */
export function suggestNextClassName(className: string): string | undefined {
    const level = findClassLevel(className);
    if (!level || level === FINAL_LEVEL) return undefined;
    const levels = className.startsWith('I') ? ROMAN_LEVELS : ARABIC_LEVELS;
    return className.replace(LEVEL_PREFIX, levels[level]);
}
