export const PLAYER_SIZES = {
  playButton: 76,
  smallPlayButton: 64,
  playIcon: 32,
  skipIcon: 44,
  transportSlot: 50,
  maxCoverWidth: 380,
  miniProgressHeight: 2,
  /** In a shorter window the Player puts its cover beside the chapter name. */
  compactWindowHeight: 680,
} as const;

/** Most loads and seeks end sooner, and a spinner would only flicker. */
export const BUFFERING_INDICATOR_DELAY_MS = 500;
