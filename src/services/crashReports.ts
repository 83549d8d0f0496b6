type SentryModule = typeof import('@sentry/react-native');

let sentry: Promise<SentryModule> | undefined;

/** Reports carry the stack trace and the user id, and nothing else about the user. */
export function startCrashReports(dsn: string | undefined): void {
    if (!dsn) return;
    // Imported on demand to keep the SDK out of the web app's first download.
    sentry = import('@sentry/react-native').then((module) => {
        module.init({
            dsn,
            sendDefaultPii: false,
            maxBreadcrumbs: 0,
            beforeSend: (event) => ({
                ...event,
                request: undefined,
                extra: undefined,
                breadcrumbs: undefined,
            }),
        });
        return module;
    });
}

export function setCrashReportUser(id: string | null): void {
    void sentry?.then((module) => module.setUser(id ? { id } : null));
}

export function reportError(error: unknown): void {
    void sentry?.then((module) => module.captureException(error));
}
