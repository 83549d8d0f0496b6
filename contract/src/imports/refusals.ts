import type { RefusalTable } from '../core';

export const importsRefusals = {
    import_file_required: { en: 'Choose a file to import.', sr: 'Изаберите датотеку за увоз.' },
    import_file_changed: {
        en: 'The file has changed or moved. Choose it again.',
        sr: 'Датотека је измијењена или премјештена. Изаберите је поново.',
    },
    import_file_too_large: {
        status: 413,
        en: 'The file is larger than {{max}} MB. Split it into smaller files.',
        sr: 'Датотека је већа од {{max}} MB. Подијелите је на мање.',
    },
    import_unpacked_too_large: {
        status: 413,
        en: 'The workbook is larger than {{max}} MB when unpacked. Copy the list into a new workbook.',
        sr: 'Распакована радна свеска је већа од {{max}} MB. Копирајте списак у нову радну свеску.',
    },
    import_table_too_large: {
        status: 413,
        en: 'A file can have at most {{rowCount}} rows and {{columnCount}} columns. Delete stray cells outside the list, or split it.',
        sr: 'Датотека може имати највише {{rowCount}} редова и {{columnCount}} колона. Обришите сувишне ћелије изван списка или га подијелите.',
    },
    import_file_unreadable: {
        en: 'This file cannot be read. Save it as XLSX or CSV UTF-8 and try again.',
        sr: 'Ову датотеку није могуће прочитати. Сачувајте је као XLSX или CSV UTF-8 и покушајте поново.',
    },
    import_quotes_unbalanced: {
        en: 'Row {{rowNumber}} has a misplaced quotation mark. Remove it, or save the file as XLSX.',
        sr: 'У реду {{rowNumber}} наводник није на свом мјесту. Уклоните га или сачувајте датотеку као XLSX.',
    },
    import_header_missing: {
        en: 'No column titles were recognised. Add a row of titles above the list, as in the template.',
        sr: 'Називи колона нису препознати. Изнад списка додајте ред са називима, као у шаблону.',
    },
    import_no_rows: {
        en: 'There are no rows under the column titles.',
        sr: 'Испод назива колона нема ниједног реда.',
    },
    import_sheet_ambiguous: {
        en: 'Several sheets hold such a list. Choose the one to import.',
        sr: 'Овакав списак постоји на више листова. Изаберите који увозите.',
    },
    import_column_missing: {
        en: 'No single column was recognised as “{{label}}”. Choose it, or add it to the file.',
        sr: 'Није јасно која колона је „{{label}}“. Изаберите је или је додајте у датотеку.',
    },
    import_rows_invalid: {
        en: 'Nothing was saved. Rows with errors: {{rowCount}}. Row {{rowNumber}}: {{reason}}',
        sr: 'Ништа није сачувано. Редова са грешком: {{rowCount}}. Ред {{rowNumber}}: {{reason}}',
    },
    import_extra_cells: {
        en: 'This row has more cells than there are column titles. A value may contain the separator; save the file as XLSX.',
        sr: 'Овај ред има више ћелија него што има колона. Можда нека вриједност садржи знак за раздвајање; сачувајте датотеку као XLSX.',
    },
    import_row_repeated: {
        en: 'This repeats row {{rowNumber}}.',
        sr: 'Ово се понавља из реда {{rowNumber}}.',
    },
    import_date_invalid: {
        en: '“{{value}}” is not a possible date. Write it as 03.04.2010.',
        sr: '„{{value}}“ није исправан датум. Упишите га у облику 03.04.2010.',
    },
    import_date_ambiguous: {
        en: '“{{value}}” can be read as more than one date. Write it with dots and the full year, as 03.04.2010.',
        sr: '„{{value}}“ може значити више датума. Упишите га са тачкама и пуном годином, у облику 03.04.2010.',
    },
    import_date_is_number: {
        en: '“{{value}}” is a number, not a date. Format the column as dates and save the file again.',
        sr: '„{{value}}“ је број, а не датум. Форматирајте колону као датум и поново сачувајте датотеку.',
    },
    import_hidden_characters: {
        en: 'This cell contains invisible control characters. Type it again.',
        sr: 'Ова ћелија садржи невидљиве контролне знакове. Упишите је поново.',
    },
    import_number_rounded: {
        en: 'The spreadsheet has shortened this number to “{{value}}”. Format the column as text and enter it again.',
        sr: 'Програм за табеле је скратио овај број на „{{value}}“. Форматирајте колону као текст и упишите га поново.',
    },
    import_name_ambiguous: {
        en: 'It is unclear which words of “{{value}}” are the surname. Write it as “Surname, Given name”.',
        sr: 'Није јасно шта је презиме у „{{value}}“. Упишите у облику „Презиме, Име“.',
    },
    import_name_incomplete: {
        en: 'Both a given name and a surname are needed.',
        sr: 'Потребни су и име и презиме.',
    },
    import_name_garbled: {
        en: 'Letters were lost from “{{value}}”. Save the original as XLSX or CSV UTF-8.',
        sr: 'У имену „{{value}}“ недостају слова. Сачувајте оригинал као XLSX или CSV UTF-8.',
    },
    import_class_invalid: {
        en: '“{{value}}” is not the name of one class. Write one class per row, such as II-3.',
        sr: '„{{value}}“ није назив једног одјељења. Упишите једно одјељење по реду, на примјер II-3.',
    },
    import_class_unknown: {
        en: 'This year has no class “{{value}}”. Import students or subjects first.',
        sr: 'У овој години нема одјељења „{{value}}“. Прво увезите ученике или предмете.',
    },
    import_email_ambiguous: {
        en: 'Several staff members have this name. Empty this cell and enter the address in People.',
        sr: 'Више запослених има ово име. Испразните ову ћелију, а адресу унесите у одјељку Особе.',
    },
    import_match_ambiguous: {
        en: '“{{value}}” matches more than one record. Rename one of them so that they differ.',
        sr: '„{{value}}“ одговара већем броју записа. Преименујте један од њих да би се разликовали.',
    },
    import_student_no_repeated: {
        en: 'This student number is already used in row {{rowNumber}}.',
        sr: 'Овај евиденциони број се већ користи у реду {{rowNumber}}.',
    },
    import_student_no_conflict: {
        en: 'This number belongs to {{name}} ({{birthday}}).',
        sr: 'Овај број већ има ученик {{name}} ({{birthday}}).',
    },
    import_student_has_other_no: {
        en: 'A student with this name and date of birth has the number {{studentNo}}.',
        sr: 'Ученик са овим именом и датумом рођења већ има број {{studentNo}}.',
    },
    import_student_left: {
        en: 'This student has left the school. Remove the row, or enrol them again on their page.',
        sr: 'Овај ученик је исписан. Уклоните ред или га поново упишите на његовој страници.',
    },
    import_student_not_in_class: {
        en: 'This class has no student with the number {{value}}.',
        sr: 'У овом одјељењу нема ученика са бројем {{value}}.',
    },
    import_role_unknown: {
        en: '“{{value}}” is not a role. Write “Teacher” or “Administrator”.',
        sr: '„{{value}}“ није улога. Упишите „Наставник“ или „Администратор“.',
    },
    import_teacher_unknown: {
        en: '“{{value}}” is not among the teachers. Check the spelling, or import the staff first.',
        sr: '„{{value}}“ није међу наставницима. Провјерите име или прво увезите запослене.',
    },
    import_subject_unknown: {
        en: 'This class has no subject “{{value}}”. Check the spelling, or import the subjects first.',
        sr: 'Ово одјељење нема предмет „{{value}}“. Провјерите назив или прво увезите предмете.',
    },
    import_subject_ambiguous: {
        en: 'This class has several groups of “{{value}}”. Name the teacher to tell them apart.',
        sr: 'Ово одјељење има више група за предмет „{{value}}“. Упишите наставника да би се разликовале.',
    },
    import_subject_teacher_differs: {
        en: '{{value}} does not teach this subject in this class.',
        sr: '{{value}} не предаје овај предмет у овом одјељењу.',
    },
    import_teacher_clash: {
        en: '{{name}} teaches {{className}} at the same time.',
        sr: '{{name}} у исто вријеме има час у одјељењу {{className}}.',
    },
    import_room_clash: {
        en: '{{className}} is in the same room at the same time.',
        sr: 'Одјељење {{className}} је у исто вријеме у истој учионици.',
    },
    import_student_clash: {
        en: '{{name}} already has {{subjectName}} then.',
        sr: '{{name}} тада већ има други час: {{subjectName}}.',
    },
    import_guardian_unlinked: {
        en: '{{name}} was unlinked from this student and is not added again.',
        sr: 'Родитељ/старатељ ({{name}}) не додаје се поново, јер је његова веза са учеником уклоњена.',
    },
    import_lessons_kept: {
        en: 'Lessons of these classes that are not in the file stay in the timetable: {{lessonCount}}.',
        sr: 'Часови ових одјељења којих нема у датотеци остају у распореду: {{lessonCount}}.',
    },
} satisfies RefusalTable;
