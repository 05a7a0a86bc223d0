.columns {
  display: grid;
  grid-template-columns: var(--site-side-column-width) minmax(0, 1fr);
  align-items: start;
  gap: var(--mantine-spacing-lg);
}

.columns .list {
  position: sticky;
  top: var(--mantine-spacing-md);
  max-height: 85vh;
  overflow-y: auto;
}

.link {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-sm);
  padding: var(--mantine-spacing-xs);
  border-radius: var(--mantine-radius-md);
  color: inherit;
  text-decoration: none;
}

.link:hover {
  background: var(--site-control-fill);
}

.link[aria-current] {
  background: var(--site-accent-tint);
  color: var(--site-accent);
}
