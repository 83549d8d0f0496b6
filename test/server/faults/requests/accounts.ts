import { randomUUID } from 'node:crypto';
import { addDays } from '@zvono/contract';
import { hashSecret } from '../../../../server/src/http/tokens';
import { generateCode } from '../../../../server/src/routes/accounts/codes';
import { createCredentials, issueCode, markEmailConfirmed } from '../../../support/accounts';
import type { RequestTable } from './types';

async function insertEmailCode({ backend, parent, today }, purpose: string) {
    const { email, profileId } = parent;
    const emailCode = generateCode();
    await backend.database.queryRows(
        `insert into email_codes (code_hash, purpose, email, profile_id, expires_at)
         values ($1, $2, $3, $4, $5)`,
        [hashSecret(emailCode), purpose, email, profileId, addDays(today, 2)],
    );
    return emailCode;
}

function issueParentCode({ admin, classmateId }) {
    return issueCode(admin, { role: 'parent', studentId: classmateId });
}

export const ACCOUNT_REQUESTS: RequestTable = {
    'POST /auth/sign-in': ({ admin: { email, password } }) => ({ input: { email, password } }),
    'POST /auth/forgot-password': ({ admin: { email } }) => ({ input: { email } }),
    'POST /auth/reset-password': async (school) => {
        await markEmailConfirmed(school.backend, school.parent);
        const emailCode = await insertEmailCode(school, 'reset_password');
        return { input: { email: school.parent.email, emailCode, password: randomUUID() } };
    },
    'POST /auth/redeem-code': async (school) => ({
        input: { code: await issueParentCode(school), ...createCredentials() },
    }),
    'POST /auth/claim-email': async (school) => ({
        input: { code: await issueParentCode(school), email: school.parent.email },
    }),
    'PATCH /account': () => ({ input: { language: 'sr-Cyrl', pushEnabled: { news: false } } }),
    'DELETE /account': ({ parent }) => ({ user: parent, input: { password: parent.password } }),
    'POST /account/add-code': async (school) => ({
        input: { code: await issueParentCode(school) },
    }),
    'POST /account/change-password': ({ admin: { password } }) => ({
        input: { password, newPassword: randomUUID() },
    }),
    'POST /account/change-email': ({ admin: { password } }) => ({
        input: { ...createCredentials(), password },
    }),
    'POST /account/confirm-email': async (school) => ({
        user: school.parent,
        input: { emailCode: await insertEmailCode(school, 'confirm_email') },
    }),
    'PUT /push-token': () => ({ input: { platform: 'ios', token: randomUUID() } }),
    'POST /invite-codes': ({ studentId }) => ({ input: { role: 'parent', studentId } }),
    'POST /invite-codes/slips': ({ studentId }) => ({
        input: { invites: [{ role: 'parent', studentId }] },
    }),
    'POST /invite-codes/mail': ({ studentId }) => ({
        input: { invites: [{ role: 'parent', studentId, email: 'guardian@example.org' }] },
    }),
    'POST /guardian-contacts': ({ studentId }) => ({ input: { studentId, fullName: 'Iva Perić' } }),
    'PUT /staff-contacts/:id': ({ teacher }) => ({
        param: teacher.staffId,
        input: { email: 'marko@example.org' },
    }),
    'POST /guardianships': ({ classmateId, parent }) => ({
        input: { studentId: classmateId, parentProfileId: parent.profileId },
    }),
    'DELETE /students/:id/login': ({ studentId }) => ({ param: studentId }),
    'DELETE /staff/:id/login': ({ otherTeacher }) => ({ param: otherTeacher.staffId }),
};
