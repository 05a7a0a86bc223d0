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
  position: sticky;
  bottom: var(--mantine-spacing-md);
  z-index: 2;
  gap: var(--mantine-spacing-sm);
  border: 1px solid var(--site-card-border);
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
