export const MAX_FILE_BYTES = 30 * 1024 * 1024;
export const MAX_PAGES = 200;
export const MAX_PIXELS = 120_000_000;
export const MAX_SHARED_CHARACTERS = 20_000;
