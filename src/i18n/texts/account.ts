import { MIN_PASSWORD_LENGTH } from '@zvono/contract';
import { defineTexts } from '../defineTexts';

export default defineTexts(
    {
        tagline: 'Official e-diary',
        signIn: 'Sign in',
        signInAction: 'Sign in',
        haveCode: 'I have a code',
        email: 'E-mail',
        password: 'Password',
        fullName: 'Your name',
        inviteCode: 'Invite code',
        keepSignedIn: 'Keep me signed in',
        join: 'Join',
        redeemPasswordHint: `At least ${MIN_PASSWORD_LENGTH} characters. If you already use Zvono, enter your current password.`,
        claimHint:
            'Lost the password and never confirmed this address? Prove that it is yours to start a new account with this code and the password above.',
        claimEmail: 'This address is mine',
        forgotPassword: 'Forgot your password?',
        forgotPasswordHint: 'We will e-mail you a code for setting a new one.',
        sendCode: 'Send code',
        saveAndSignIn: 'Save and sign in',
        setPassword: 'Set a new password',
        resetCodeSentTo:
            'If {{email}} is the confirmed address of an account, a code is on its way.',
        noResetMail:
            'No e-mail? Look in your spam. If you never confirmed the address, ask the school for a new invite code.',
        emailCode: 'Code from the e-mail',
        newPassword: 'New password',
        newPasswordHint: `At least ${MIN_PASSWORD_LENGTH} characters. Your other devices will be signed out.`,
        passwordChanged: 'Password changed',
        confirmEmail: 'Confirm your e-mail',
        codeSentTo: 'We sent a code to {{email}}.',
        confirm: 'Confirm',
        emailConfirmed: 'E-mail confirmed',
        addCode: 'Add a code',
        unlinkedTitle: 'No school linked',
        unlinkedMessage:
            'The account {{account}} is not linked to a student or a school. Enter an invite code from the school.',
        signOut: 'Sign out',
        signedOut: 'You were signed out on this device. Please sign in again.',
        signedOutWithUnsent_one:
            'You were signed out with {{count}} unsent message. It is sent when you sign in here again with the same account.',
        signedOutWithUnsent_other:
            'You were signed out with {{count}} unsent messages. They are sent when you sign in here again with the same account.',
        unsentTitle_one: '{{count}} message is not sent',
        unsentTitle_other: '{{count}} messages are not sent',
        unsentMessage: 'Signing out deletes unsent messages from this device.',
    },
    {
        tagline: 'Званични е-дневник',
        signIn: 'Пријава',
        signInAction: 'Пријави се',
        haveCode: 'Имам код',
        email: 'Имејл',
        password: 'Лозинка',
        fullName: 'Ваше име и презиме',
        inviteCode: 'Позивни код',
        keepSignedIn: 'Запамти моју пријаву',
        join: 'Придружи се',
        redeemPasswordHint: `Најмање ${MIN_PASSWORD_LENGTH} знакова. Ако већ користите Звоно, унесите постојећу лозинку.`,
        claimHint:
            'Не знате лозинку, а адресу никада нисте потврдили? Докажите да је ваша и отворите нови налог са овим кодом и унесеном лозинком.',
        claimEmail: 'Ово је моја адреса',
        forgotPassword: 'Заборавили сте лозинку?',
        forgotPasswordHint: 'Послаћемо вам имејлом код за постављање нове лозинке.',
        sendCode: 'Пошаљи код',
        saveAndSignIn: 'Сачувај и пријави се',
        setPassword: 'Поставите нову лозинку',
        resetCodeSentTo: 'Ако је {{email}} потврђена адреса неког налога, код ускоро стиже.',
        noResetMail:
            'Порука не стиже? Погледајте нежељену пошту. Ако адресу нисте потврдили, затражите од школе нови позивни код.',
        emailCode: 'Код из имејла',
        newPassword: 'Нова лозинка',
        newPasswordHint: `Најмање ${MIN_PASSWORD_LENGTH} знакова. Остали уређаји биће одјављени.`,
        passwordChanged: 'Лозинка је промијењена',
        confirmEmail: 'Потврдите имејл',
        codeSentTo: 'Послали смо код на {{email}}.',
        confirm: 'Потврди',
        emailConfirmed: 'Имејл је потврђен',
        addCode: 'Додај код',
        unlinkedTitle: 'Нема повезане школе',
        unlinkedMessage:
            'Налог {{account}} није повезан ни са учеником ни са школом. Унесите позивни код који сте добили од школе.',
        signOut: 'Одјави се',
        signedOut: 'Одјављени сте са овог уређаја. Пријавите се поново.',
        signedOutWithUnsent_one:
            'Одјављени сте, а {{count}} порука није послата. Биће послата када се овдје поново пријавите истим налогом.',
        signedOutWithUnsent_few:
            'Одјављени сте, а {{count}} поруке нису послате. Биће послате када се овдје поново пријавите истим налогом.',
        signedOutWithUnsent_other:
            'Одјављени сте, а {{count}} порука није послато. Биће послате када се овдје поново пријавите истим налогом.',
        unsentTitle_one: '{{count}} порука није послата',
        unsentTitle_few: '{{count}} поруке нису послате',
        unsentTitle_other: '{{count}} порука није послато',
        unsentMessage: 'Одјавом се непослате поруке бришу са овог уређаја.',
    },
);
