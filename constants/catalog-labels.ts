export const UNLISTED_LABEL = 'No longer in the library';
