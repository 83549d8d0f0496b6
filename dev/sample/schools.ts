import { addDays, getDefaultSurname } from '@zvono/contract';
import { insertRow } from '../../server/src/db/rows';
import { SAMPLE_LOGINS } from './logins';
import { getStudentName, type ClassPlan, type SchoolPlan } from './schoolPlans';
import type { SampleClass, SampleSchool, SampleSubject, SampleYear, SeedContext } from './types';

const MIN_HISTORY_DAYS = 45;
const MIN_REMAINING_DAYS = 30;

type SchoolContext = SeedContext & {
    plan: SchoolPlan;
    schoolId: string;
    teacherIds: Record<string, string>;
};

/** September to August, stretched when needed so that today has both a past and a future. */
async function insertYears({ transaction, today, schoolId }: SchoolContext): Promise<SampleYear[]> {
    const firstYear = Number(today.slice(0, 4)) - (today.slice(5) < '09-01' ? 1 : 0);
    const [startDate] = [`${firstYear}-09-01`, addDays(today, -MIN_HISTORY_DAYS)].sort();
    const [, endDate] = [`${firstYear + 1}-08-31`, addDays(today, MIN_REMAINING_DAYS)].sort();
    const spans = [
        { year: firstYear, startDate, endDate },
        {
            year: firstYear - 1,
            startDate: `${firstYear - 1}-09-01`,
            endDate: addDays(startDate, -1),
        },
    ];
    const years: SampleYear[] = [];
    for (const { year, ...span } of spans) {
        const dates = { ...span, termSplit: `${year + 1}-01-25` };
        const label = `${year}/${String(year + 1).slice(2)}`;
        const id = await insertRow(transaction, 'school_years', { schoolId, label, ...dates });
        years.push({ id, ...dates, isCurrent: year === firstYear });
    }
    return years;
}

async function insertTeachers(
    { transaction, profileIds }: SeedContext,
    plan: SchoolPlan,
    schoolId: string,
): Promise<Record<string, string>> {
    const profileIdByName = {
        [SAMPLE_LOGINS.teacher.fullName]: profileIds.teacher,
        [SAMPLE_LOGINS.pianoTeacher.fullName]: profileIds.pianoTeacher,
    };
    const teacherIds: Record<string, string> = {};
    for (const { teacherName: fullName } of plan.subjects) {
        teacherIds[fullName] ??= await insertRow(transaction, 'staff', {
            schoolId,
            fullName,
            role: 'teacher',
            profileId: profileIdByName[fullName],
        });
    }
    return teacherIds;
}

async function insertStudents(
    { transaction, plan, schoolId }: SchoolContext,
    classPlan: ClassPlan,
    year: SampleYear,
): Promise<string[]> {
    const enrolmentYear = Number(year.termSplit.slice(0, 4)) - classPlan.level;
    const studentIds: string[] = [];
    for (let index = 0; index < classPlan.studentCount; index += 1) {
        const isChild = classPlan === plan.classes[0] && index === 0;
        const fullName = isChild ? plan.childName : getStudentName(classPlan.level * 62 + index);
        const id = await insertRow(transaction, 'students', {
            schoolId,
            fullName,
            surname: getDefaultSurname(fullName),
            birthDate: addDays(`${enrolmentYear - 15}-03-04`, index * 11),
            studentNo: `${enrolmentYear}-0${142 + index}`,
            programme: plan.programme,
        });
        studentIds.push(id);
    }
    return studentIds;
}

async function insertSubjects(
    { transaction, plan, teacherIds }: SchoolContext,
    classId: string,
    classStudentIds: string[],
): Promise<SampleSubject[]> {
    const subjects: SampleSubject[] = [];
    for (const { name, teacherName, groupIndex } of plan.subjects) {
        const values = {
            name,
            teacherId: teacherIds[teacherName],
            wholeClass: groupIndex === undefined,
        };
        const id = await insertRow(transaction, 'subjects', { classId, ...values });
        const groupStudentIds = classStudentIds.filter((_id, index) => index % 2 === groupIndex);
        await transaction.queryRows(
            'insert into subject_students (subject_id, student_id) select $1, unnest($2::uuid[])',
            [id, groupStudentIds],
        );
        subjects.push({
            id,
            ...values,
            studentIds: values.wholeClass ? classStudentIds : groupStudentIds,
        });
    }
    return subjects;
}

async function insertClass(
    context: SchoolContext,
    classPlan: ClassPlan,
    year: SampleYear,
    studentIds: string[],
): Promise<SampleClass> {
    const { transaction, schoolId, teacherIds } = context;
    const values = { name: classPlan.name, classTeacherId: teacherIds[classPlan.classTeacherName] };
    const id = await insertRow(transaction, 'classes', { yearId: year.id, ...values });
    const [endDate, endReason] = year.isCurrent ? [null, null] : [year.endDate, 'promoted'];
    await transaction.queryRows(
        `insert into enrolments (student_id, school_id, class_id, year_id, start_date, end_date, end_reason)
         select unnest($1::uuid[]), $2, $3, $4, $5, $6, $7`,
        [studentIds, schoolId, id, year.id, year.startDate, endDate, endReason],
    );
    return {
        id,
        ...values,
        year,
        studentIds,
        subjects: await insertSubjects(context, id, studentIds),
    };
}

export async function seedSchool(seed: SeedContext, plan: SchoolPlan): Promise<SampleSchool> {
    const { transaction, profileIds } = seed;
    const schoolId = await insertRow(transaction, 'schools', { name: plan.name, type: plan.type });
    const adminId = await insertRow(transaction, 'staff', {
        schoolId,
        fullName: SAMPLE_LOGINS.admin.fullName,
        role: 'admin',
        profileId: profileIds.admin,
    });
    const context: SchoolContext = {
        ...seed,
        plan,
        schoolId,
        teacherIds: await insertTeachers(seed, plan, schoolId),
    };
    const [currentYear, previousYear] = await insertYears(context);

    const classes: SampleClass[] = [];
    for (const classPlan of plan.classes) {
        const studentIds = await insertStudents(context, classPlan, currentYear);
        classes.push(await insertClass(context, classPlan, currentYear, studentIds));
    }
    const previousPlan = { ...plan.classes[0], name: plan.previousClassName };
    const previousClass = await insertClass(
        context,
        previousPlan,
        previousYear,
        classes[0].studentIds,
    );

    const [childId] = classes[0].studentIds;
    await insertRow(transaction, 'guardianships', {
        schoolId,
        studentId: childId,
        parentProfileId: profileIds.parent,
    });
    return { id: schoolId, adminId, childId, classes, previousClass };
}
