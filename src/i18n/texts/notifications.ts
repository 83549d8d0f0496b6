import { defineTexts } from '../defineTexts';

export default defineTexts(
    {
        inbox: 'Inbox',
        settings: 'Settings',
        filter: 'Show',
        category: 'Category',
        allCategories: 'All categories',
        emptyTitle: 'No notifications yet',
        emptyMessage: 'New grades, absences, messages, tests and news will appear here.',
        noMatchesTitle: 'Nothing here',
        noMatchesMessage: 'No notification matches this filter.',
        showAll: 'Show all',
        togglesTitle: 'Alert me about',
        togglesHint:
            'With a category off you get no alert and no inbox item. Its screens still stay up to date.',
        categories: {
            grades: 'Grades',
            absences: 'Absences',
            messages: 'Messages',
            tests: 'Tests',
            news: 'News',
        },
        categoryHints: {
            grades: 'New, corrected and final grades, and conduct',
            absences: 'New absences and the decisions on them',
            messages: 'New messages and excuses',
            tests: 'Announced, moved and cancelled tests',
            news: 'School news, activities and timetable changes',
        },
        permissionPrompt: 'Allow notifications to get alerts while Zvono is in the background.',
        allow: 'Allow notifications',
        permissionDenied:
            'Notifications are turned off for Zvono on this device. Your inbox still fills.',
        openSettings: 'Open system settings',
        browserInstructions: 'To turn them on, open the site settings beside the address bar.',
        mayBeLate:
            'Alerts can be late while Zvono is closed. They arrive at once while it is open.',
    },
    {
        inbox: 'Примљена',
        settings: 'Подешавања',
        filter: 'Прикажи',
        category: 'Врста',
        allCategories: 'Све врсте',
        emptyTitle: 'Још нема обавјештења',
        emptyMessage: 'Овдје ће стизати нове оцјене, изостанци, поруке, провјере и вијести.',
        noMatchesTitle: 'Овдје нема ничега',
        noMatchesMessage: 'Ниједно обавјештење не одговара овом избору.',
        showAll: 'Прикажи сва',
        togglesTitle: 'Шта желите да примате',
        togglesHint:
            'За искључену врсту не стиже обавјештење, нити се чува међу примљенима. Подаци у дневнику се и даље освјежавају.',
        categories: {
            grades: 'Оцјене',
            absences: 'Изостанци',
            messages: 'Поруке',
            tests: 'Провјере',
            news: 'Вијести',
        },
        categoryHints: {
            grades: 'Нове, исправљене и закључне оцјене, те владање',
            absences: 'Нови изостанци и одлуке о њима',
            messages: 'Нове поруке и оправдања',
            tests: 'Најављене, помјерене и отказане провјере',
            news: 'Школске вијести, секције и измјене распореда',
        },
        permissionPrompt: 'Дозволите обавјештења да би стизала и док је Звоно у позадини.',
        allow: 'Дозволи обавјештења',
        permissionDenied:
            'Обавјештења за Звоно су искључена на овом уређају. Овдје их и даље можете читати.',
        openSettings: 'Отвори подешавања уређаја',
        browserInstructions: 'Укључите их у подешавањима сајта, поред адресне траке.',
        mayBeLate: 'Обавјештења могу каснити док је Звоно затворено. Док је отворено, стижу одмах.',
    },
);
