import type { Backend } from './database';
import type { TestSchool } from './school';

/** An activity led by `otherTeacher`, who teaches none of the school's students. */
export function createActivity({ database }: Backend, school: TestSchool, values = {}) {
    return database.insertRow('activities', {
        schoolId: school.schoolId,
        name: 'Choir',
        leaderId: school.otherTeacher.staffId,
        ...values,
    });
}
