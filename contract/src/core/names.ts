export type PersonName = { fullName: string; surname: string };

function splitWords(fullName: string): string[] {
    return fullName.trim().split(/\s+/);
}

export function getDefaultSurname(fullName: string): string {
    return splitWords(fullName).at(-1) ?? '';
}

export function getFirstName(fullName: string): string {
    return splitWords(fullName)[0];
}

export function getInitials(fullName: string): string {
    const [first, ...rest] = splitWords(fullName).map((word) => [...word][0] ?? '');
    return (first + (rest.at(-1) ?? '')).toUpperCase();
}

/** "Kovač Ana", the order used in class lists. */
export function formatSurnameFirst({ fullName, surname }: PersonName): string {
    if (!fullName.endsWith(` ${surname}`)) return fullName;
    return `${surname} ${fullName.slice(0, -surname.length).trim()}`;
}
