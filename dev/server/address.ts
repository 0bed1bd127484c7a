export const DEV_SERVER_PORT = 4100;

/** Has Core, a subscription and five seats each time that the dev server starts. */
export const TEST_ACCOUNT_EMAIL = 'dev@shellhaul.test';
