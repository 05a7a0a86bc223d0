.preview {
  position: sticky;
  top: var(--mantine-spacing-md);
}

/* The content has the sizes of a phone that is about 360 px wide. */
.phone {
  display: flex;
  flex-direction: column;
  min-height: 760px;
  padding-top: var(--mantine-spacing-md);
  overflow: hidden;
  border: 8px solid var(--site-phone-frame);
  border-radius: 48px;
  background: var(--site-sidebar-fill);
  zoom: 0.76;
}

.question {
  align-self: flex-end;
  max-width: 86%;
  margin: 0;
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-md);
  border-radius: var(--mantine-radius-lg);
  border-bottom-right-radius: var(--mantine-radius-sm);
  background: var(--site-accent);
  color: var(--site-on-accent);
}

.card {
  padding: var(--mantine-spacing-md);
  border-radius: var(--mantine-radius-lg);
  background: var(--site-card-fill);
  box-shadow: var(--site-card-shadow);
}

.buttons {
  display: flex;
  gap: var(--mantine-spacing-xs);
}

.buttons > span {
  display: flex;
  flex: auto;
  align-items: center;
  justify-content: center;
  gap: 4px;
  padding-block: 10px;
  border-radius: var(--mantine-radius-md);
  background: var(--site-control-fill);
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
}

.buttons > span:last-child {
  background: var(--site-accent);
  color: var(--site-on-accent);
}

.composer {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-top: auto;
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-md);
  border: 1px solid var(--site-input-border);
  border-radius: var(--mantine-radius-md);
  background: var(--site-surface-fill);
  color: var(--site-tertiary-text);
}

.tabs {
  display: flex;
  padding: var(--mantine-spacing-xs) var(--mantine-spacing-xs) var(--mantine-spacing-lg);
  background: var(--site-surface-fill);
  color: var(--site-secondary-text);
  font-size: var(--mantine-font-size-xs);
}

.tabs > span {
  display: grid;
  flex: 1;
  justify-items: center;
}

.tabs > [data-current='true'] {
  color: var(--site-accent);
  font-weight: 600;
}
