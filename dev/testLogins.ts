/** Every sample member signs in with an address at this domain and this password. */
export const TEST_EMAIL_DOMAIN = "overfence.test";
export const TEST_PASSWORD = "borrow-a-drill";
