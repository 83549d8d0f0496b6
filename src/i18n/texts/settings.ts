import { defineTexts } from '../defineTexts';

export default defineTexts(
    {
        title: 'Settings',
        tileSubtitle: 'Language, account',
        language: 'Language and script',
        appearance: 'Appearance',
        appearances: { system: 'Automatic', light: 'Light', dark: 'Dark' },
        account: 'Account',
        emailUnconfirmed: 'Until you confirm your e-mail, a forgotten password cannot be reset.',
        emailClaimed:
            'Someone else proved that your e-mail address is theirs. Set your own now, or you will not be able to sign in again.',
        addCodeHint: 'Another child, school or role',
        addCodeMessage:
            'One account can follow several children, at any school. Enter the code that the school gave you.',
        codeAdded: 'Added to your account',
        changeName: 'Change name',
        nameHint: 'Names in the school’s student and staff records are changed by the school.',
        changeEmail: 'Change e-mail',
        changeEmailMessage:
            'Enter the new address. It takes effect once you enter the code that we send there.',
        changePassword: 'Change password',
        currentPassword: 'Current password',
        notificationsHint: 'Choose which alerts you get',
        about: 'About and privacy',
        aboutHint: 'Who sees what',
        version: 'Version {{version}}',
        privacyTitle: 'Privacy',
        privacy: {
            records: {
                title: 'School records',
                text: 'A student’s records are seen only by the student, their linked guardians, their teachers and the school’s administrators.',
            },
            messages: {
                title: 'Messages and reminders',
                text: 'A conversation and its files are shown only to the people in it. Your reminders are shown only to you.',
            },
            device: {
                title: 'On this device',
                text: 'Zvono keeps a copy of your data so that you can read it offline. Signing out deletes the copy.',
            },
            tracking: {
                title: 'No ads, no tracking',
                text: 'If the app crashes, a technical report may be sent with your account’s id. It holds no names, grades or messages.',
            },
            corrections: {
                title: 'Corrections and questions',
                text: 'The records belong to the school. Ask the class teacher or the school office to correct them.',
            },
        },
        deleteAccount: 'Delete account',
        deletedTitle: 'What goes',
        deletedText:
            'Your login, its links to students and schools, your reminders and your notifications.',
        keptTitle: 'What stays',
        keptText:
            'The school’s records, such as grades, absences and its list of guardians. Your messages stay, from “Deleted user”.',
        deleteHint: 'This cannot be undone. To come back you will need a new invite code.',
        deleteAccountAction: 'Delete my account',
        accountDeleted: 'Your account was deleted',
    },
    {
        title: 'Подешавања',
        tileSubtitle: 'Језик, налог',
        language: 'Језик и писмо',
        appearance: 'Изглед',
        appearances: { system: 'Аутоматски', light: 'Свијетли', dark: 'Тамни' },
        account: 'Налог',
        emailUnconfirmed: 'Док не потврдите имејл, заборављену лозинку није могуће обновити.',
        emailClaimed:
            'Друга особа је доказала да је имејл адреса овог налога њена. Унесите своју сада, иначе се нећете моћи поново пријавити.',
        addCodeHint: 'Још једно дијете, школа или улога',
        addCodeMessage:
            'Једним налогом можете пратити више дјеце, у било којој школи. Унесите код који сте добили од школе.',
        codeAdded: 'Додато на ваш налог',
        changeName: 'Промјена имена',
        nameHint: 'Имена у евиденцији ученика и запослених мијења школа.',
        changeEmail: 'Промјена имејла',
        changeEmailMessage: 'Унесите нову адресу. Важиће када унесете код који на њу пошаљемо.',
        changePassword: 'Промјена лозинке',
        currentPassword: 'Тренутна лозинка',
        notificationsHint: 'Изаберите шта желите да примате',
        about: 'О Звону и приватности',
        aboutHint: 'Ко шта види',
        version: 'Верзија {{version}}',
        privacyTitle: 'Приватност',
        privacy: {
            records: {
                title: 'Школска евиденција',
                text: 'Податке о ученику виде само ученик, повезани родитељи или старатељи, његови наставници и администратори школе.',
            },
            messages: {
                title: 'Поруке и подсјетници',
                text: 'Разговор и прилози приказују се само учесницима. Своје подсјетнике видите само ви.',
            },
            device: {
                title: 'На овом уређају',
                text: 'Звоно чува копију ваших података да бисте их читали и без интернета. Одјавом се копија брише.',
            },
            tracking: {
                title: 'Без реклама и праћења',
                text: 'Ако апликација престане радити, може се послати технички извјештај са ознаком налога. У њему нема имена, оцјена ни порука.',
            },
            corrections: {
                title: 'Исправке и питања',
                text: 'Евиденција припада школи. За исправке се обратите одјељењском старјешини или секретаријату.',
            },
        },
        deleteAccount: 'Брисање налога',
        deletedTitle: 'Шта се брише',
        deletedText:
            'Ваш налог, његове везе са ученицима и школама, ваши подсјетници и обавјештења.',
        keptTitle: 'Шта остаје',
        keptText:
            'Школска евиденција: оцјене, изостанци и списак родитеља. Ваше поруке остају, уз ознаку „Обрисани корисник“.',
        deleteHint: 'Ово се не може поништити. За повратак ће вам требати нови позивни код.',
        deleteAccountAction: 'Обриши мој налог',
        accountDeleted: 'Ваш налог је обрисан',
    },
);
