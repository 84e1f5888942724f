export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const MIN_PASSWORD_LENGTH = 8;

/** The same for every refused credential, so that it never reveals whether an account exists. */
export const SIGN_IN_FAILED_MESSAGE = 'Sign-in failed, try again';
