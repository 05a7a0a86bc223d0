.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) var(--site-side-column-width);
  align-items: start;
  gap: var(--mantine-spacing-lg);
}

.sideColumn {
  position: sticky;
  top: var(--mantine-spacing-md);
}

.table :is(th, td):first-child {
  padding-left: 0;
}

.table button:disabled {
  background: none;
  opacity: 0.45;
}

.numberColumn {
  width: 40px;
}

.lengthColumn {
  width: 76px;
}

.actionsColumn {
  width: 124px;
}
