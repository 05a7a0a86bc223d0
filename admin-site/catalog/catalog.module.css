/* `contain: size` makes the columns fill the window and scroll on their own, whatever their content. */
.columns {
  display: grid;
  flex: 1;
  grid-template: minmax(0, 1fr) / minmax(0, 1fr) var(--site-side-column-width);
  gap: var(--mantine-spacing-lg);
  min-height: 400px;
  contain: size;
}

/* The padding keeps the cards' shadows inside the scroll container. */
.sideColumn {
  margin: calc(-1 * var(--mantine-spacing-sm));
  padding: var(--mantine-spacing-sm);
  overflow-y: auto;
}

.sideColumn > * {
  flex-shrink: 0;
}

.scrollArea {
  flex: 1;
  overflow-y: auto;
}

[aria-busy='true'] > .scrollArea {
  opacity: 0.6;
  transition: opacity 150ms 200ms;
}

.table th {
  height: 44px;
}

.table td {
  padding-block: 4px;
}

.table :is(th, td):first-child {
  padding-left: var(--mantine-spacing-md);
}

.table :is(th, td):last-child {
  padding-inline: 0;
}

.selectColumn {
  width: 40px;
}

.statusColumn,
.formatsColumn {
  width: 106px;
}

.coverageColumn {
  width: 156px;
}

.coverageBar {
  flex: 0 1 68px;
}

.menuColumn {
  width: 40px;
}

.row:hover {
  background: color-mix(in srgb, var(--site-control-fill) 40%, transparent);
}

.row[data-selected] {
  background: var(--site-accent-tint);
}

.itemLink {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-sm);
  color: inherit;
  text-decoration: none;
}

.itemName {
  font-family: var(--mantine-font-family-headings);
  font-size: var(--mantine-h4-font-size);
  font-weight: 600;
  line-height: var(--mantine-h4-line-height);
}

.itemLink:hover .itemName {
  text-decoration: underline;
}

.footer {
  min-height: 56px;
  padding: var(--mantine-spacing-xs) var(--mantine-spacing-md);
  border-top: 1px solid var(--site-card-border);
}

@media (width < 1240px) {
  .coverageColumn {
    width: 92px;
  }

  .coverageBar {
    display: none;
  }
}
