export const DURATIONS_MS = { fast: 180, normal: 240, slow: 320, celebration: 900, skeletonPulse: 800 } as const;

/** The delay between the entrances of consecutive sections. */
export const STAGGER_DELAY_MS = 60;
export const PRESSED_SCALE = 0.97;
export const PRESSED_OPACITY = 0.8;

export const TOAST_DURATIONS_MS = { message: 3500, withAction: 7000 } as const;
export const DOUBLE_TAP_INTERVAL_MS = 400;
export const SEARCH_DEBOUNCE_MS = 250;
