import type { ClassSummary, SchoolYear, Staff } from './types';

export type SetupStepName =
    'year' | 'staff' | 'classes' | 'subjects' | 'students' | 'timetable' | 'invites';

export type SetupStep = {
    name: SetupStepName;
    isDone: boolean;
    /** Records for the first three steps; for the others, the classes that are ready. */
    count: number;
    /** The first class that is not ready. */
    nextClassId?: string;
};

/** `classes` are those of `year`. */
export type SchoolSetupData = { year: SchoolYear | null; staff: Staff[]; classes: ClassSummary[] };

export function buildSetupChecklist({ year, staff, classes }: SchoolSetupData): SetupStep[] {
    function buildRecordStep(name: SetupStepName, count: number): SetupStep {
        return { name, count, isDone: count > 0 };
    }

    function buildClassStep(
        name: SetupStepName,
        isReady: (summary: ClassSummary) => boolean,
    ): SetupStep {
        const count = classes.filter(isReady).length;
        const nextClassId = classes.find((summary) => !isReady(summary))?.id;
        return { name, count, nextClassId, isDone: count > 0 && count === classes.length };
    }

    return [
        buildRecordStep('year', year?.isOpen ? 1 : 0),
        buildRecordStep(
            'staff',
            staff.filter(({ role, retired }) => role === 'teacher' && !retired).length,
        ),
        buildRecordStep('classes', classes.length),
        buildClassStep('subjects', ({ subjectCount }) => subjectCount > 0),
        buildClassStep('students', ({ studentCount }) => studentCount > 0),
        buildClassStep('timetable', ({ lessonCount }) => lessonCount > 0),
        buildClassStep('invites', ({ invitedFamilyCount }) => invitedFamilyCount > 0),
    ];
}
