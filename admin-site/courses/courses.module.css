.columns {
  display: grid;
  grid-template-columns: var(--site-outline-column-width) minmax(0, 1fr);
  align-items: start;
  gap: var(--mantine-spacing-lg);
}

/* It scrolls on its own, so that a lesson far down the list opens in view. The padding leaves room for focus rings. */
.outline {
  position: sticky;
  top: var(--mantine-spacing-md);
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--mantine-spacing-md);
  max-height: 80vh;
  margin: calc(-1 * var(--mantine-spacing-xs));
  padding: var(--mantine-spacing-xs);
  overflow-y: auto;
}

.fileRow {
  padding-top: var(--mantine-spacing-sm);
  border-top: 1px solid var(--site-card-border);
}

.slide {
  flex: none;
  width: var(--site-slide-preview-width);
  aspect-ratio: 16 / 9;
  overflow: hidden;
  border-radius: var(--mantine-radius-sm);
  background: var(--site-control-fill);
}

.slide img {
  width: 100%;
  height: 100%;
  object-fit: contain;
}

.player {
  width: 100%;
  height: var(--site-player-height);
}
