import { defineTexts } from '../defineTexts';

export default defineTexts(
    { email: 'E-mail', password: 'Password', signIn: 'Sign in' },
    { email: 'Имејл', password: 'Лозинка', signIn: 'Пријава' },
);
