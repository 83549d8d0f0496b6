import type {
    GuardianContact,
    GuardianContactInput,
    Invitee,
    InviteeFilter,
    InviteInput,
    IssuedInvite,
    MailedInviteInput,
    PersonInvitees,
    StaffContact,
} from '@zvono/contract';
import { downloadFile } from './fileTransfer';
import { sendRequest, type RequestOptions } from './http';
import { createResourceClient, fetchList } from './resourceClient';

export const guardianContactsApi = createResourceClient<
    GuardianContact,
    GuardianContactInput,
    never
>('/guardian-contacts');

export function saveStaffContact({ staffId, email }: StaffContact): Promise<StaffContact> {
    return sendRequest({ method: 'PUT', url: `/staff-contacts/${staffId}`, data: { email } });
}

export function fetchInvitees(
    filter: InviteeFilter,
    options?: RequestOptions,
): Promise<PersonInvitees[]> {
    return fetchList('/invitees', filter, options);
}

export function issueInviteCode(data: InviteInput): Promise<IssuedInvite> {
    return sendRequest({ method: 'POST', url: '/invite-codes', data });
}

export function mailInvites(
    invites: MailedInviteInput[],
    options?: RequestOptions,
): Promise<unknown> {
    return sendRequest({
        ...options,
        method: 'POST',
        url: '/invite-codes/mail',
        data: { invites },
    });
}

export function downloadInviteSlips(invites: InviteInput[], fileName: string): Promise<void> {
    return downloadFile(
        { method: 'POST', url: '/invite-codes/slips', data: { invites } },
        fileName,
    );
}

export function revokeInvite(id: string): Promise<void> {
    return sendRequest({ method: 'DELETE', url: `/invite-codes/${id}` });
}

export function unlinkLogin({ id, role }: Invitee): Promise<void> {
    const url = {
        parent: `/guardianships/${id}`,
        student: `/students/${id}/login`,
        teacher: `/staff/${id}/login`,
        admin: `/staff/${id}/login`,
    }[role];
    return sendRequest({ method: 'DELETE', url });
}
