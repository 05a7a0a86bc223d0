.cover {
  flex-shrink: 0;
  overflow: hidden;
  border-radius: 2px 4px 4px 2px;
  box-shadow: var(--site-card-shadow);
}

.cover img {
  display: block;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.statusBadge {
  flex-shrink: 0;
}

.statusBadge[data-status='draft'] {
  border: 1px dashed var(--site-tertiary-text);
  background: none;
}

.saveBar {
  gap: var(--mantine-spacing-sm);
  border: 1px solid var(--site-card-border);
}

/* The padding covers what scrolls under the bar, and the margin keeps the page's height. */
.saveArea {
  bottom: 0;
  z-index: 2;
  margin: calc(-1 * var(--mantine-spacing-md));
  margin-top: 0;
  padding: 0 var(--mantine-spacing-md) var(--mantine-spacing-md);
  background: linear-gradient(transparent, var(--site-page-fill) var(--mantine-radius-lg));
}

.saveArea[data-pending] {
  position: sticky;
}

/* "Saved" stays in view for the duration of this animation. */
.saveArea[data-saved] {
  animation: stay-sticky 2s;
}

@keyframes stay-sticky {
  from,
  to {
    position: sticky;
  }
}

.moveButton[aria-disabled='true'] {
  background: none;
  cursor: default;
  opacity: 0.3;
}

.quotation {
  margin: 0;
  padding-left: var(--mantine-spacing-sm);
  border-left: 2px solid var(--site-accent);
  font-family: var(--site-book-font);
  font-size: var(--mantine-font-size-lg);
  line-height: 1.45;
}
