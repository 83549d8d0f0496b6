import { defineTexts } from '../defineTexts';

export default defineTexts(
    {
        unread: 'Unread',
        missedLessons_one: '{{count}} missed lesson',
        missedLessons_other: '{{count}} missed lessons',
        missedLessonsHint: 'Send the class teacher an excuse',
        recentGrades: 'Recent grades',
    },
    {
        unread: 'Нове поруке',
        missedLessons_one: '{{count}} пропуштен час',
        missedLessons_few: '{{count}} пропуштена часа',
        missedLessons_other: '{{count}} пропуштених часова',
        missedLessonsHint: 'Пошаљите оправдање',
        recentGrades: 'Најновије оцјене',
    },
);
