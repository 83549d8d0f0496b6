import { defineTexts } from '../defineTexts';

export default defineTexts(
    { average: 'Average', unexcused: 'Unexcused', unread: 'Unread', recentGrades: 'Recent grades' },
    {
        average: 'Просјек',
        unexcused: 'Неоправдани',
        unread: 'Непрочитане',
        recentGrades: 'Најновије оцјене',
    },
);
