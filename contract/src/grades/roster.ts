import { formatSurnameFirst } from '../core';
import type { GradeBook, GradeRecords, SubjectGrade } from './types';

/** One student of a grade book. `listName` is numbered, as in "5. Kovač Ana". */
export type RosterStudent = GradeRecords<SubjectGrade> & {
    id: string;
    fullName: string;
    listName: string;
};

export function listRosterStudents(book: GradeBook): RosterStudent[] {
    return book.students.map((student, index) => {
        const isOfStudent = ({ studentId }: { studentId: string }): boolean =>
            studentId === student.id;
        return {
            id: student.id,
            fullName: student.fullName,
            listName: `${index + 1}. ${formatSurnameFirst(student)}`,
            grades: book.grades.filter(isOfStudent),
            finalGrades: book.finalGrades.filter(isOfStudent),
            changes: book.changes.filter(isOfStudent),
        };
    });
}
