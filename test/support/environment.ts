export const TEST_ENVIRONMENT = {
    PORT: '0',
    PUBLIC_URL: 'http://localhost',
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: 'zvono@example.org',
    MINISTRY_NAME: 'Ministry of Education',
    DATABASE_POOL_SIZE: '8',
    LOG_LEVEL: 'error',
};
