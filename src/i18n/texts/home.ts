import { defineTexts } from '../defineTexts';

export default defineTexts(
    { unread: 'Unread', recentGrades: 'Recent grades' },
    {
        unread: 'Непрочитане',
        recentGrades: 'Најновије оцјене',
    },
);
