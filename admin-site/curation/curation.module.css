.listAndEditor {
  display: grid;
  grid-template-columns: var(--site-side-column-width) minmax(0, 1fr);
  gap: var(--mantine-spacing-lg);
  align-items: start;
}

.editorAndAside {
  composes: listAndEditor;
  grid-template-columns: minmax(0, 1fr) var(--site-preview-column-width);
}

.list {
  margin: 0;
  padding: 0;
  list-style: none;
}

.entry {
  display: flex;
  align-items: center;
  padding-right: var(--mantine-spacing-xs);
  border-radius: var(--mantine-radius-md);
}

.entry:hover {
  background: var(--site-control-fill);
}

.entry[data-selected] {
  background: var(--site-accent-tint);
}

.entryButton {
  display: flex;
  flex: 1;
  gap: var(--mantine-spacing-xs);
  min-width: 0;
  padding: var(--mantine-spacing-xs) 0 var(--mantine-spacing-xs) var(--mantine-spacing-sm);
  border-radius: inherit;
}

.number {
  flex: none;
  min-width: 2ch;
  font-variant-numeric: tabular-nums;
}

.row {
  padding-block: var(--mantine-spacing-xs);
  border-top: 1px solid var(--site-card-border);
}

.row:first-child {
  border-top: none;
}

.preview {
  position: sticky;
  top: var(--mantine-spacing-md);
  max-height: 85vh;
  overflow-y: auto;
}
