import type { Account, Membership, SignInResult } from '@zvono/contract';
import { create } from 'zustand';
import { deleteSession } from '@/src/services/accountApi';
import { accountStorage } from '@/src/services/accountStorage';
import { attachmentStorage } from '@/src/services/attachmentStorage';
import { reportError, setCrashReportUser } from '@/src/services/crashReports';
import { setCredentials } from '@/src/services/credentials';
import { deleteDownloads } from '@/src/services/deviceFiles';
import { closeSocket, connectSocket } from '@/src/services/socket';
import { clearOutbox, resumeOutbox, suspendOutbox } from './outbox';
import { queryClient } from './queryClient';
import { startQueryPersistence } from './queryPersistence';
import { useSignOutNotice } from './signOutNotice';

const STORAGE_KEY = 'session';

export type SessionState = { account: Account | null; membershipId: string | null };
type CleanupHandler = () => unknown;

export const useSession = create<SessionState>(() => ({ account: null, membershipId: null }));

const cleanupHandlers = new Set<CleanupHandler>([
    deleteDownloads,
    attachmentStorage.deleteTemporaryFiles,
]);
let stopQueryPersistence: (() => void) | undefined;

function updateSession(changes: Partial<SessionState>): void {
    useSession.setState(changes);
    accountStorage.setItem(STORAGE_KEY, JSON.stringify(useSession.getState())).catch(reportError);
}

async function activateSession(
    token: string,
    account: Account,
    membershipId: string | null,
): Promise<void> {
    setCredentials({ token, onRejected: () => endSession({ isRevoked: true }) });
    setCrashReportUser(account.id);
    resumeOutbox(account).catch(reportError);
    stopQueryPersistence = await startQueryPersistence(account.id);
    connectSocket();
    updateSession({ account, membershipId });
}

export function getActiveMembership({
    account,
    membershipId,
}: SessionState): Membership | undefined {
    return account?.memberships.find(({ id }) => id === membershipId) ?? account?.memberships[0];
}

export function selectMembership(membershipId: string): void {
    updateSession({ membershipId });
}

/** Stores a newer copy of the signed-in account. */
export function setAccount(account: Account): void {
    const previous = useSession.getState().account;
    if (previous?.id !== account.id || JSON.stringify(previous) === JSON.stringify(account)) return;
    updateSession({ account });
    const membershipIds = account.memberships.map(({ id }) => id);
    const hasLostMembership = previous.memberships.some(({ id }) => !membershipIds.includes(id));
    if (hasLostMembership) void queryClient.resetQueries();
}

export async function restoreSession(): Promise<void> {
    const stored = await accountStorage.getItem(STORAGE_KEY);
    // The iOS keychain survives a reinstall, so a token without a stored session is deleted.
    if (!stored) return accountStorage.clear();
    const token = await accountStorage.readToken();
    const { account, membershipId }: SessionState = JSON.parse(stored);
    if (token && account) await activateSession(token, account, membershipId);
}

export async function startSession(
    { token, account }: SignInResult,
    keepSignedIn: boolean,
): Promise<void> {
    await accountStorage.clear();
    await accountStorage.writeToken(token, keepSignedIn);
    await activateSession(token, account, null);
}

/** Registers a function that deletes account data kept outside accountStorage and the query cache. */
export function addSessionCleanup(handler: CleanupHandler): void {
    cleanupHandlers.add(handler);
}

async function keepUnsentMessages(account: Account): Promise<void> {
    useSignOutNotice.setState({ unsentMessageCount: await suspendOutbox(account) });
}

/** Deletes the session and all account data from this device, except a revoked session's outbox. */
export async function endSession({ isRevoked = false } = {}): Promise<void> {
    const { account } = useSession.getState();
    useSignOutNotice.setState({ isRevoked, unsentMessageCount: 0 });
    setCredentials(null);
    setCrashReportUser(null);
    closeSocket();
    useSession.setState({ account: null, membershipId: null });
    // Cleared first, so that a throttled write that is still pending stores an empty cache.
    queryClient.clear();
    stopQueryPersistence?.();
    if (isRevoked && account) await keepUnsentMessages(account).catch(reportError);
    else await clearOutbox().catch(reportError);
    await Promise.allSettled([...cleanupHandlers].map(async (handler) => handler()));
    await accountStorage.clear();
}

/** Works offline too: the token is then deleted here and expires on the server. */
export async function signOut(): Promise<void> {
    deleteSession().catch(() => {});
    await endSession();
}
