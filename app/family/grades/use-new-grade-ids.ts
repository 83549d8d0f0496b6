import { useIsFocused } from '@react-navigation/native';
import type { GradeEntry, MergedSubject } from '@zvono/contract';
import { useEffect, useState } from 'react';
import { useActiveStudent } from '@/hooks/use-session';
import { saveGradeView } from '@/src/services/gradesApi';
import { useIsOffline } from '@/src/utils/useIsOffline';

/**
 * Records the subject as seen once `shownGrades` holds all its new grades. Returns the ids that were
 * new at any time since the screen opened, so that their marks stay while it is being read.
 */
export function useNewGradeIds(subject: MergedSubject, shownGrades: GradeEntry[]): string[] {
    const { id: subjectId, grades, newGradeIds, lastEntryAt } = subject;
    const { studentId } = useActiveStudent();
    const isFocused = useIsFocused();
    const isOffline = useIsOffline();

    const [markedIds, setMarkedIds] = useState(newGradeIds);
    const addedIds = newGradeIds.filter((id) => !markedIds.includes(id));
    if (addedIds.length > 0) setMarkedIds([...markedIds, ...addedIds]);

    const hasHiddenNewGrade = grades.some(
        (grade) => newGradeIds.includes(grade.id) && !shownGrades.includes(grade),
    );
    const seenUntil = newGradeIds.length > 0 && !hasHiddenNewGrade ? lastEntryAt : null;
    useEffect(() => {
        if (!seenUntil || !isFocused || isOffline) return;
        // A failure needs no message: the grades stay marked as new.
        saveGradeView({ studentId, subjectId, seenUntil }).catch(() => {});
    }, [isFocused, isOffline, seenUntil, studentId, subjectId]);

    return markedIds;
}
