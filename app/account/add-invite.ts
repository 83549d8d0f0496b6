import type { AddCodeInput } from '@zvono/contract';
import { addCode } from '@/src/services/accountApi';
import { selectMembership, setAccount } from '@/src/state/session';
import { markCodeRedeemed } from './invite-link';

/** Adds an invite to the signed-in account and switches to the new membership. */
export async function addInviteToAccount(input: AddCodeInput): Promise<void> {
    const { account, membershipId } = await addCode(input);
    markCodeRedeemed(input.code);
    setAccount(account);
    selectMembership(membershipId);
}
