type Credentials = {
    token: string;
    /** Called when the server no longer accepts `token`. */
    onRejected: () => void;
};

let credentials: Credentials | null = null;

export function setCredentials(value: Credentials | null): void {
    credentials = value;
}

export function getToken(): string | undefined {
    return credentials?.token;
}

/** Ignores a late rejection of an earlier session's token. */
export function reportRejectedToken(token: string | undefined): void {
    if (token === credentials?.token) credentials?.onRejected();
}
