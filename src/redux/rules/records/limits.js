export const NAME_MAX_CHARACTERS = 80;
export const TEXT_MAX_CHARACTERS = 200;
export const NOTES_MAX_CHARACTERS = 10_000;
export const TRANSFORMERS_MAX = 99;
export const NUMBER_MAX = 1_000_000_000;

export const BACKUP_MAX_NESTING = 16;
export const BACKUP_MAX_BYTES = 64 * 1024 * 1024;
// Leaves room for the names and brackets around the records in a backup file.
export const RECORDS_MAX_BYTES = BACKUP_MAX_BYTES - 1024;
