import * as z from 'zod';

const settingsSchema = z.object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
    PORT: z.coerce.number().int().min(0).max(65535),
    PUBLIC_URL: z.url({ protocol: /^https?$/ }),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().min(1),
    MINISTRY_NAME: z.string().min(1),
    DATABASE_POOL_SIZE: z.coerce.number().int().min(1).default(16),
    SESSION_REQUESTS_PER_SECOND: z.coerce.number().int().min(1).default(200),
    TRUST_PROXY_HOPS: z.coerce.number().int().min(0).default(0),
    /** Comma-separated origins of web apps that are served from somewhere other than PUBLIC_URL. */
    CORS_ORIGINS: z
        .string()
        .default('')
        .transform((origins) => origins.split(',').filter(Boolean)),
    /** The base URL of the operator's gorush server. */
    PUSH_GATEWAY_URL: z.url({ protocol: /^https?$/ }).optional(),
    /** The bundle identifier that the iOS app was built with. */
    PUSH_IOS_TOPIC: z.string().default('org.zvono.diary'),
    /** The DSN the web app was built with, so that the content security policy allows its origin. */
    EXPO_PUBLIC_SENTRY_DSN: z.url().optional(),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Throws one error that names every missing or invalid environment variable. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
    const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value);
    const result = settingsSchema.safeParse(Object.fromEntries(nonEmptyEntries));
    if (result.success) return result.data;
    const problems = result.error.issues.map((issue) => {
        const name = String(issue.path[0]);
        return environment[name] ? `${name} is invalid (${issue.message})` : `${name} is not set`;
    });
    throw new Error(`Invalid settings: ${problems.join('; ')}`);
}
