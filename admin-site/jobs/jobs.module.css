.dropZone {
  display: flex;
  flex: 1 0 auto;
  align-items: center;
  justify-content: center;
  border: 1px dashed color-mix(in srgb, var(--site-accent) 50%, transparent);
  border-radius: var(--mantine-radius-lg);
  background: color-mix(in srgb, var(--site-accent-tint) 50%, transparent);
  color: inherit;
  text-align: center;
}

.dropZone[data-accept] {
  border: 1px solid var(--site-accent);
  background: var(--mantine-color-accent-light-hover);
}

.card {
  gap: var(--mantine-spacing-sm);
  flex-shrink: 0;
  overflow-wrap: anywhere;
}

.footer {
  margin-bottom: calc(-1 * var(--mantine-spacing-xs));
  padding-top: var(--mantine-spacing-xs);
  border-top: 1px solid var(--site-card-border);
}

.steps {
  margin: 0;
  padding: 0;
}

.step {
  color: var(--site-secondary-text);
}

.step:not([data-state='waiting']) {
  color: var(--site-primary-text);
}

.step:not([data-state='waiting']) > svg {
  color: var(--site-accent);
}

.step[data-state='current'] {
  font-weight: 600;
}

@media (prefers-reduced-motion: no-preference) {
  .step[data-state='current'] > svg {
    animation: spin 1.2s linear infinite;
  }
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}
