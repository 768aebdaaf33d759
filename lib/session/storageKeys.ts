/** The secure store key of the session token. */
export const SESSION_TOKEN_KEY = 'sessionToken';
/** The AsyncStorage key of the `SessionRecord`. */
export const SESSION_RECORD_KEY = 'session';
