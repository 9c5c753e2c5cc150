/** The only credentials that the practice sites accept. */
export const TEST_LOGIN = { username: "practice_account", password: "practice-only" };
