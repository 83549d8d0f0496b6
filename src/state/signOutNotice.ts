import { create } from 'zustand';

type SignOutNotice = {
    /** True when the server ended the session, and false when the user did. */
    isRevoked: boolean;
    unsentMessageCount: number;
};

/** What the sign-in screen says about the end of the previous session. */
export const useSignOutNotice = create<SignOutNotice>(() => ({
    isRevoked: false,
    unsentMessageCount: 0,
}));
