export const MEGABYTE = 1024 * 1024;

export const MAX_FILE_MB = 100;
export const MAX_UNPACKED_WORKBOOK_MB = 150;
/** Questions in a file, or lines in a class list. */
export const MAX_ROWS = 50_000;
export const MAX_IMAGE_MB = 30;
export const MAX_IMAGE_MEGAPIXELS = 100;
