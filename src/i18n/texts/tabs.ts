import { defineTexts } from '../defineTexts';

export default defineTexts(
    {
        home: 'Home',
        grades: 'Grades',
        timetable: 'Timetable',
        messages: 'Messages',
        more: 'More',
        today: 'Today',
        classBook: 'Class book',
        overview: 'Overview',
        schoolSetup: 'School setup',
        people: 'People',
    },
    {
        home: 'Почетна',
        grades: 'Оцјене',
        timetable: 'Распоред',
        messages: 'Поруке',
        more: 'Још',
        today: 'Данас',
        classBook: 'Дневник',
        overview: 'Преглед',
        schoolSetup: 'Школа',
        people: 'Особе',
    },
);
