import { defineTexts } from '../defineTexts';

export default defineTexts(
    {
        title: 'New school year',
        tileSubtitle: 'Promote the classes',
        fromYear: 'From {{label}} to',
        editYear: 'Edit the name and dates',
        classes: 'Classes',
        nextYear: 'Next year',
        exceptions: 'Exceptions',
        classesHint:
            'Classes move up with their teachers, subjects and groups, and first-year classes are set up again, empty. Open a class to change it or to decide for single students.',
        undecidedStudents: 'Undecided students',
        laterRunHint:
            'These students are still in last year’s class. Open a class to decide for them.',
        outcomes: {
            promoted: 'Promoted',
            repeated: 'Repeats',
            graduated: 'Graduates',
            left_after_year: 'Leaves',
            undecided: 'Undecided',
        },
        destinations: { promoted: 'To {{name}}', repeated: 'Repeats {{name}}' },
        undecidedHint: 'Decide later, for example after a resit',
        failingGrade: 'Has a final grade of 1',
        becomes: 'Becomes {{name}}',
        nextClass: 'Next year’s class',
        planUpdated: 'Plan updated',
        preview: 'Preview',
        stillRunning:
            '{{sourceLabel}} runs until {{date}}, but starting the new year closes it now. Check that all grades and absences are in.',
        firstRun: {
            action: 'Start {{label}}',
            title: 'Close {{sourceLabel}}?',
            message:
                'It stays readable, but nobody can change it again. Logins and guardians carry on, and no alerts are sent. This cannot be undone.',
        },
        laterRun: {
            action: 'Apply the decisions',
            title: 'Apply these decisions?',
            message:
                'They become part of each student’s record for {{sourceLabel}}. This cannot be undone.',
        },
        ready: '{{label}} is ready',
        readyHint:
            'Check each class’s subjects, add the new students and enter the timetable. Undecided students can be settled here later.',
        openClasses: 'Open classes',
        noStudents: 'Nothing to carry forward yet',
        noStudentsHint:
            'At the end of a year, its classes and students are promoted here. The first year is added under School years.',
        openYears: 'Open school years',
    },
    {
        title: 'Нова школска година',
        tileSubtitle: 'Пренос одјељења',
        fromYear: 'Из {{label}} у',
        editYear: 'Измијени назив и датуме',
        classes: 'Одјељења',
        nextYear: 'Сљедеће године',
        exceptions: 'Изузеци',
        classesHint:
            'Одјељења прелазе у наредни разред са наставницима, предметима и групама, а за први разред отварају се нова, празна. Отворите одјељење за измјене или одлуке о појединим ученицима.',
        undecidedStudents: 'Ученици без одлуке',
        laterRunHint:
            'Ови ученици су још у прошлогодишњем одјељењу. Отворите одјељење да бисте унијели одлуку.',
        outcomes: {
            promoted: 'Наредни разред',
            repeated: 'Понавља разред',
            graduated: 'Завршава школу',
            left_after_year: 'Исписује се',
            undecided: 'Без одлуке',
        },
        destinations: { promoted: 'Прелази у {{name}}', repeated: 'Понавља {{name}}' },
        undecidedHint: 'Одлучите касније, на примјер послије поправног испита',
        failingGrade: 'Има закључену јединицу',
        becomes: 'Постаје {{name}}',
        nextClass: 'Одјељење у новој години',
        planUpdated: 'План је измијењен',
        preview: 'Преглед',
        stillRunning:
            'Година {{sourceLabel}} још траје (до {{date}}), али се отварањем нове закључује одмах. Провјерите да ли су унесене све оцјене и изостанци.',
        firstRun: {
            action: 'Отвори {{label}}',
            title: 'Закључити {{sourceLabel}}?',
            message:
                'Остаје доступна за читање, али је више нико не може мијењати. Налози и везе са родитељима остају, а обавјештења се не шаљу. Ово се не може поништити.',
        },
        laterRun: {
            action: 'Примијени одлуке',
            title: 'Примијенити одлуке?',
            message:
                'Одлуке улазе у евиденцију ученика за годину {{sourceLabel}}. Ово се не може поништити.',
        },
        ready: 'Година {{label}} је спремна',
        readyHint:
            'Провјерите предмете сваког одјељења, упишите нове ученике и унесите распоред. Преостале одлуке о ученицима можете унијети овдје касније.',
        openClasses: 'Отвори одјељења',
        noStudents: 'Још нема шта да се пренесе',
        noStudentsHint:
            'На крају године овдје се одјељења и ученици преносе у сљедећу. Прва година додаје се у Школским годинама.',
        openYears: 'Отвори школске године',
    },
);
