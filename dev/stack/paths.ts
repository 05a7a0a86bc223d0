import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

/** Git-ignored. Holds everything that the development commands generate. */
export const DEV_OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, '.dev');
