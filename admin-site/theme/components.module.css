.label {
  color: var(--site-secondary-text);
  font-size: 11px;
  font-weight: 700;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}

.inputLabel {
  composes: label;
  margin-bottom: 4px;
}

.input {
  --input-fz: var(--mantine-font-size-md);
}

.input:not([data-error], [data-variant='unstyled'], :focus, :focus-within) {
  --input-bd: var(--site-input-border);
}

.card {
  background: var(--site-card-fill);
  box-shadow:
    var(--site-card-shadow),
    inset 1px 1px 0 var(--site-card-highlight-border);
}

.badge {
  height: 24px;
  padding-inline: var(--mantine-spacing-xs);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
  letter-spacing: 0;
  text-transform: none;
}

.checkbox:not(:checked, [data-indeterminate]) {
  border-color: var(--site-tertiary-text);
}

.checkboxIcon {
  color: var(--site-on-accent);
}

.pill {
  background: var(--site-accent-tint);
  color: var(--site-accent);
  font-weight: 600;
}

.alertMessage {
  color: var(--site-primary-text);
}

.backdrop {
  background: var(--site-backdrop);
}

.dialogTitle {
  font-family: var(--mantine-font-family-headings);
  font-size: var(--mantine-h2-font-size);
  font-weight: 600;
  line-height: var(--mantine-h2-line-height);
}

.tab {
  color: var(--site-secondary-text);
  font-size: var(--mantine-font-size-md);
  font-weight: 600;
}

.tab[data-active] {
  color: var(--site-accent);
}

.segmentLabel[data-active] {
  color: var(--site-on-accent);
}
