import { findExcuse, type Absence, type Excuse } from '@zvono/contract';
import { openScreen } from '@/src/navigation/navigate';

export function listAbsencesWithoutExcuse(absences: Absence[], excuses: Excuse[]): Absence[] {
    return absences.filter(
        (absence) => absence.status === 'pending' && !findExcuse(excuses, absence),
    );
}

/** `dayAbsences` are one or more absences of one day. */
export function openNewExcuse(dayAbsences: Absence[]): void {
    const lessonNos = dayAbsences.map(({ lessonNo }) => lessonNo).join(',');
    openScreen('NewExcuse', { date: dayAbsences[0].date, lessonNos });
}
