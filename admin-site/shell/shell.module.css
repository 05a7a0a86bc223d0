.layout {
  display: grid;
  grid-template-columns: var(--site-sidebar-width) minmax(0, 1fr);
  min-width: var(--site-min-page-width);
}

.main {
  display: flex;
  flex-direction: column;
  gap: var(--mantine-spacing-md);
  width: 100%;
  max-width: var(--site-max-content-width);
  min-height: 100vh;
  margin-inline: auto;
  padding: var(--mantine-spacing-xl);
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: var(--mantine-spacing-xl);
  height: 100vh;
  padding: var(--mantine-spacing-xl) var(--mantine-spacing-sm) var(--mantine-spacing-lg);
  overflow-y: auto;
  border-right: 1px solid var(--site-card-border);
  background: var(--site-sidebar-fill);
}

.link {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-sm);
  padding: 10px var(--mantine-spacing-sm);
  border-radius: var(--mantine-radius-md);
  color: var(--site-secondary-text);
  font-weight: 500;
  text-decoration: none;
}

.link:hover {
  background: var(--site-control-fill);
}

.link[aria-current] {
  background: var(--site-surface-fill);
  box-shadow: var(--site-card-shadow);
  color: var(--site-accent);
  font-weight: 600;
}

.linkCount {
  margin-left: auto;
  color: var(--site-secondary-text);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
}

.signOut {
  color: var(--site-secondary-text);
  font-size: var(--mantine-font-size-sm);
}

.signOut:hover {
  text-decoration: underline;
}
