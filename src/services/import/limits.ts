export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_FILE_BYTES = 2 * BYTES_PER_MEGABYTE;
/** About three times the size of a complete string quartet. */
export const MAX_DECOMPRESSED_BYTES = 20 * BYTES_PER_MEGABYTE;
