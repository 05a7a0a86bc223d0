.columns {
  display: grid;
  align-items: start;
  grid-template-columns: minmax(0, 11fr) minmax(0, 8fr);
  gap: var(--mantine-spacing-lg);
}

.columns > section {
  min-height: 68vh;
}

.situations tbody tr {
  position: relative;
}

.situations tbody tr:hover {
  color: var(--site-accent);
}

.situations th {
  padding-bottom: var(--mantine-spacing-xs);
}

.situations th:nth-child(3) {
  width: 64px;
}

.situations th:nth-child(4) {
  width: 40px;
}

.situations :is(th, td):nth-child(n + 3) {
  text-align: right;
}

.situations svg {
  vertical-align: middle;
}

.rowButton {
  padding-right: var(--mantine-spacing-sm);
  font-weight: 600;
}

/* Extends the button over its row. */
.rowButton::after {
  content: '';
  position: absolute;
  inset: 0;
}

.bar {
  min-width: 10px;
  height: 10px;
  border-radius: var(--mantine-radius-xl);
  background: var(--site-accent);
}

.reports {
  margin: 0;
  padding: 0;
  list-style: none;
}

.reports > li:has(> button) + li:has(> button) {
  border-top: 1px solid var(--site-card-border);
}

.report {
  padding: var(--mantine-spacing-md);
  border-radius: var(--mantine-radius-md);
  outline: none;
  background: var(--site-page-fill);
  box-shadow: inset 0 0 0 1px var(--site-card-border);
}

.details summary {
  color: var(--site-secondary-text);
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
  cursor: pointer;
}

.reportRow {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-xs);
  width: 100%;
  padding: var(--mantine-spacing-sm) 4px;
}

.reportRow:hover {
  color: var(--site-accent);
}
