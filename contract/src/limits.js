// Text limits count code points, after normalizeText.
export const HEADLINE_MAX_LENGTH = 120;
export const BODY_MAX_LENGTH = 5000;
export const IMAGE_ALT_MAX_LENGTH = 250;

export const PHOTO_MAX_EDGE_PX = 1600;
export const PHOTO_MAX_BYTES = 5 * 1024 * 1024;
export const JSON_MAX_BYTES = 64 * 1024;

export const MFA_CODE_LENGTH = 6;

export const ENTRY_PAGE_SIZE = 50;
export const CHANGE_PAGE_SIZE = 200;
