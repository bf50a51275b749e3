/** Keys in the browser's storage, which the control page and the browser tests also write. */
export const SESSION_TOKEN_KEY = "crewmark.session-token";
export const LANGUAGE_KEY = "crewmark.language";
export const DEVICE_STATE_KEY = "crewmark.preview-device";
