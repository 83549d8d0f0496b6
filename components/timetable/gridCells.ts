import { formatWeekday, type Language, type SlotDetails } from '@zvono/contract';
import type { TFunction } from 'i18next';

const ABBREVIATION_LENGTH = 3;

export type GridCell = { weekday: number; lessonNo: number };

export function listCellSlots(slots: SlotDetails[], cell: GridCell): SlotDetails[] {
    return slots.filter((slot) => slot.weekday === cell.weekday && slot.lessonNo === cell.lessonNo);
}

export function formatCell(
    t: TFunction,
    language: Language,
    { weekday, lessonNo }: GridCell,
): string {
    return t('timetableSetup.editor.cell', { day: formatWeekday(weekday, language), lessonNo });
}

/** "Mat", or "Fiz v." when another of `subjectNames` also starts with "Fiz". */
export function abbreviateSubject(name: string, subjectNames: string[]): string {
    const [firstWord, ...otherWords] = name.split(/\s+/);
    const prefix = firstWord.slice(0, ABBREVIATION_LENGTH);
    const isAmbiguous = subjectNames.some((other) => other !== name && other.startsWith(prefix));
    const lastWord = otherWords.at(-1);
    return isAmbiguous && lastWord ? `${prefix} ${lastWord[0]}.` : prefix;
}
