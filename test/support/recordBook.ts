import type { Backend } from './database';
import type { TestSchool } from './school';

/** Grades for Ana in a new subject of II-3. Returns the subject's id. */
export async function createGradedSubject(
    { database }: Backend,
    school: TestSchool,
    name: string,
    values: number[],
) {
    const { classId, studentId, teacher, today } = school;
    const subjectId = await database.insertRow('subjects', {
        classId,
        name,
        teacherId: teacher.staffId,
    });
    for (const value of values) {
        await database.insertRow('grades', {
            subjectId,
            studentId,
            value,
            kind: 'oral',
            date: today,
        });
    }
    return subjectId;
}
