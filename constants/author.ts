export const AUTHOR_PHOTO_SIZE = 104;
