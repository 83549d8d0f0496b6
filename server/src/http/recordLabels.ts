import type { LocalizedText } from '@zvono/contract';

const OTHER_RECORDS: LocalizedText = { en: 'other records', sr: 'други записи' };

const RECORD_LABELS: Record<string, LocalizedText> = {
    absences: { en: 'absences', sr: 'изостанци' },
    activities: { en: 'activities', sr: 'секције' },
    activity_members: { en: 'activity memberships', sr: 'чланства у секцијама' },
    activity_notes: { en: 'activity notes', sr: 'објаве секције' },
    calendar_events: { en: 'calendar events', sr: 'догађаји у календару' },
    classes: { en: 'classes', sr: 'одјељења' },
    conduct_entries: { en: 'conduct entries', sr: 'записи о владању' },
    conversation_participants: { en: 'conversations', sr: 'разговори' },
    conversations: { en: 'conversations', sr: 'разговори' },
    enrolments: { en: 'students', sr: 'ученици' },
    excuses: { en: 'excuses', sr: 'оправдања' },
    final_grades: { en: 'final grades', sr: 'закључне оцјене' },
    grade_changes: { en: 'corrected or deleted grades', sr: 'исправљене или обрисане оцјене' },
    grades: { en: 'grades', sr: 'оцјене' },
    guardianships: { en: 'linked guardians', sr: 'повезани родитељи' },
    news: { en: 'news', sr: 'вијести' },
    reading_items: { en: 'reading list items', sr: 'лектира' },
    roll_calls: { en: 'roll calls', sr: 'прозивке' },
    subjects: { en: 'subjects', sr: 'предмети' },
    test_announcements: { en: 'announced tests', sr: 'најављене провјере' },
    timetable_slots: { en: 'lessons in the timetable', sr: 'часови у распореду' },
};

/** What users call the rows of `table`, for the in_use refusal. */
export function getRecordLabel(table: string): LocalizedText {
    return RECORD_LABELS[table] ?? OTHER_RECORDS;
}
