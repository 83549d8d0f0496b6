import type { RefusalTable } from '../core';

export const schoolRefusals = {
    year_label_taken: {
        field: 'label',
        constraint: 'school_years_label_key',
        en: 'A school year with this name already exists.',
        sr: 'Школска година са овим називом већ постоји.',
    },
    years_overlap: {
        field: 'startDate',
        constraint: 'school_years_overlap_excl',
        en: 'These dates overlap another school year.',
        sr: 'Ови датуми се преклапају са другом школском годином.',
    },
    year_ends_before_start: {
        field: 'endDate',
        constraint: 'school_years_dates_check',
        en: 'The last day must be after the first day.',
        sr: 'Посљедњи дан мора бити послије првог.',
    },
    term_split_outside_year: {
        field: 'termSplit',
        constraint: 'school_years_term_split_check',
        en: 'Term 2 must begin within the school year.',
        sr: 'Друго полугодиште мора почети у току школске године.',
    },
    year_excludes_records: {
        en: 'There are records dated {{date}}. The school year must include that day.',
        sr: 'Школска година мора обухватити и дан за који већ постоје записи: {{date}}.',
    },
    term_split_moves_records: {
        field: 'termSplit',
        en: 'Records dated {{date}} would end up in the other term.',
        sr: 'Постојећи записи ({{date}}) нашли би се у погрешном полугодишту.',
    },
    class_name_taken: {
        field: 'name',
        constraint: 'classes_name_key',
        en: 'This year already has a class with this name.',
        sr: 'Одјељење са овим називом већ постоји у овој години.',
    },
    teacher_retired: {
        en: 'This teacher no longer works at the school.',
        sr: 'Овај наставник више не ради у школи.',
    },
    teacher_has_assignments: {
        field: 'role',
        en: 'This teacher still has classes, subjects or activities. Add them once more as an administrator; one login can hold both roles.',
        sr: 'Овај наставник још има одјељења, предмете или секције. Додајте га још једном као администратора; један налог може имати обје улоге.',
    },
    own_admin_record: {
        en: 'You cannot remove your own administrator role. Another administrator has to do it.',
        sr: 'Не можете сами себи одузети улогу администратора. То мора урадити други администратор.',
    },
    roster_outside_class: {
        field: 'studentIds',
        en: 'Only students of this class can be in the group.',
        sr: 'У групи могу бити само ученици овог одјељења.',
    },
    student_no_taken: {
        field: 'studentNo',
        constraint: 'students_student_no_key',
        en: 'Another student already has this number.',
        sr: 'Овај број већ има други ученик.',
    },
    birth_date_in_future: {
        field: 'birthDate',
        en: 'The date of birth cannot be in the future.',
        sr: 'Датум рођења не може бити у будућности.',
    },
    student_in_other_year: {
        en: 'This student is enrolled in another school year. Use “New school year” to carry students forward.',
        sr: 'Овај ученик је уписан у другу школску годину. Ученике пренесите на екрану „Нова школска година“.',
    },
    leaving_before_enrolment: {
        field: 'date',
        constraint: 'enrolments_dates_check',
        en: 'The last day cannot be before the student joined the class.',
        sr: 'Посљедњи дан не може бити прије уписа у одјељење.',
    },
    student_already_left: {
        en: 'This student is no longer enrolled.',
        sr: 'Овај ученик више није уписан.',
    },
} satisfies RefusalTable;
