import { defineTexts } from '../defineTexts';

export default defineTexts(
    { unread: 'Unread', recentGrades: 'Recent grades' },
    {
        unread: 'Нове поруке',
        recentGrades: 'Најновије оцјене',
    },
);
