import type { RefusalTable } from '../core';

export const timetableRefusals = {
    lesson_no_out_of_range: {
        en: 'The lesson number must be from 1 to 9.',
        sr: 'Редни број часа мора бити од 1 до 9.',
    },
    weekday_out_of_range: {
        en: 'The day must be from Monday to Saturday.',
        sr: 'Дан мора бити од понедјељка до суботе.',
    },
    slot_times_invalid: {
        constraint: 'timetable_slots_times_check',
        field: 'end',
        en: 'A lesson needs a start and a later end.',
        sr: 'Упишите почетак и крај часа. Крај мора бити послије почетка.',
    },
    slot_duplicate: {
        constraint: 'timetable_slots_lesson_key',
        en: 'This lesson is already in the timetable.',
        sr: 'Овај час је већ у распореду.',
    },
    roster_lesson_taken: {
        en: 'Some of these students already have {{subjectName}} at the same time (lesson {{lessonNo}}). Take them out of that group first.',
        sr: 'Неки од ових ученика у исто вријеме ({{lessonNo}}. час) већ имају предмет {{subjectName}}. Прво их уклоните из те групе.',
    },
    slot_lesson_taken: {
        en: 'These students already have {{subjectName}} as lesson {{lessonNo}} that day. Only separate groups can share a lesson number.',
        sr: 'Ови ученици тог дана већ имају {{lessonNo}}. час ({{subjectName}}). Исти час могу имати само одвојене групе.',
    },
    bell_period_missing: {
        en: 'Lesson {{lessonNo}} of {{className}} would have no times. Add it to the bell schedule, or give the lesson its own times.',
        sr: 'Одјељење {{className}} би остало без времена за {{lessonNo}}. час. Додајте га у распоред звоњења или часу упишите посебно вријеме.',
    },
    bell_periods_overlap: {
        en: 'A lesson cannot start before the previous one ends.',
        sr: 'Час не може почети прије краја претходног.',
    },
    bell_schedule_name_taken: {
        constraint: 'bell_schedules_name_key',
        field: 'name',
        en: 'A bell schedule with this name already exists.',
        sr: 'Распоред звоњења са овим називом већ постоји.',
    },
    bell_schedule_in_use: {
        en: 'Lessons take their times from this bell schedule. Give their classes another one first.',
        sr: 'Часови користе овај распоред звоњења. Прво њиховим одјељењима додијелите други.',
    },
    too_many_bell_schedules: {
        en: 'A school can have at most {{max}} bell schedules.',
        sr: 'Школа може имати највише {{max}} распореда звоњења.',
    },
    day_exception_dates_invalid: {
        constraint: 'day_exceptions_dates_check',
        field: 'endDate',
        en: 'The last day cannot be before the first, or more than a year after it.',
        sr: 'Посљедњи дан не може бити прије првог, нити више од годину дана послије њега.',
    },
    make_up_day_invalid: {
        constraint: 'day_exceptions_make_up_check',
        field: 'startDate',
        en: 'A make-up day is one day from Monday to Saturday.',
        sr: 'Надокнада је један дан, од понедјељка до суботе.',
    },
    day_exception_overlap: {
        field: 'startDate',
        en: 'This overlaps with “{{name}}”. Change that first.',
        sr: 'Ово се преклапа са ставком „{{name}}“. Прво измијените њу.',
    },
    lesson_not_on_date: {
        field: 'date',
        en: 'This lesson does not take place on that date.',
        sr: 'Овај час се не одржава тог дана.',
    },
    lesson_already_changed: {
        constraint: 'lesson_changes_lesson_key',
        en: 'This lesson already has a change on that date. Edit that one.',
        sr: 'За овај час већ постоји измјена тог дана. Измијените постојећу.',
    },
    lesson_change_invalid: {
        constraint: 'lesson_changes_effect_check',
        en: 'Either cancel the lesson, or give it a substitute or another room.',
        sr: 'Откажите час или му одредите замјену или другу учионицу.',
    },
    substitute_not_eligible: {
        field: 'substituteId',
        en: 'The substitute must be another current teacher of this school.',
        sr: 'Замјена мора бити други наставник који ради у овој школи.',
    },
} satisfies RefusalTable;
