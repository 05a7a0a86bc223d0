export const STORE_FAILURE_MESSAGE = 'Couldn’t open the store. Open it yourself and search for Cairnway.';
