/** The server's length limits that several forms share, in code points. */
export const MAX_NAME_LENGTH = 100;
export const MAX_TITLE_LENGTH = 200;
export const MAX_REASON_LENGTH = 500;
export const MAX_ROLE_TAG_LENGTH = 40;
