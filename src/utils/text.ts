/** Joins the non-empty parts as "08:00 · Room 12". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
    return parts.filter(Boolean).join(' · ');
}
