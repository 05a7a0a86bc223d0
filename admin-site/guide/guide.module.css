.columns {
  display: grid;
  grid-template-columns: var(--site-section-list-width) minmax(0, 1fr) var(--site-side-column-width);
  align-items: start;
  gap: var(--mantine-spacing-lg);
}

.sectionList {
  position: sticky;
  top: var(--mantine-spacing-md);
  display: flex;
  flex-direction: column;
  max-height: calc(100vh - 2 * var(--mantine-spacing-md));
  overflow-y: auto;
}

.sectionRow {
  display: flex;
  gap: var(--mantine-spacing-xs);
  padding: 10px var(--mantine-spacing-xs);
  border: 0;
  border-radius: var(--mantine-radius-md);
  background: none;
  color: inherit;
  font-weight: 600;
  line-height: 1.4;
  text-align: left;
  cursor: pointer;
  outline-offset: -2px;
  overflow-wrap: anywhere;
}

.sectionRow:hover {
  background: var(--site-control-fill);
}

.sectionRow[aria-current='true'] {
  background: var(--site-accent-tint);
  color: var(--site-accent);
}

.sectionName {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
}

.sectionDetail {
  color: var(--site-secondary-text);
  font-size: var(--mantine-font-size-sm);
  font-weight: 400;
}

.sectionDetail[data-error='true'] {
  color: var(--site-danger);
}

.sectionNumber {
  flex-shrink: 0;
  min-width: 14px;
}

.sectionRow[aria-current='false'] .sectionNumber {
  color: var(--site-secondary-text);
}

.collapsedCard {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-xs);
  min-height: 42px;
  padding-inline: var(--mantine-spacing-md) var(--mantine-spacing-sm);
  border: 1px solid var(--site-card-border);
  border-radius: var(--mantine-radius-md);
  background: var(--site-surface-fill);
}

.collapsedCard:hover {
  border-color: var(--site-accent);
}

/* Mantine colours the placeholder of a field with an error, which then looks like its value. */
.textInput::placeholder {
  color: var(--site-tertiary-text);
}

.headline .textInput:not(:placeholder-shown) {
  font-family: var(--mantine-font-family-headings);
  font-weight: 600;
}

.sectionSelect {
  text-overflow: ellipsis;
}

.sectionMenu {
  max-width: var(--site-message-width);
  max-height: 40vh;
  overflow-y: auto;
}

.iconText {
  display: flex;
  align-items: center;
  gap: 6px;
}

.passageHeader {
  margin-bottom: 4px;
}

.passageError {
  margin-top: 4px;
}

.passage {
  display: block;
  width: 100%;
  padding: var(--mantine-spacing-xs) var(--mantine-spacing-sm);
  border: 1px solid var(--site-input-border);
  border-radius: var(--mantine-radius-md);
  background: var(--site-page-fill);
  color: var(--site-secondary-text);
  font-family: var(--site-book-font);
  line-height: 1.6;
}

.passage:hover {
  border-color: var(--site-accent);
}

.passage[data-empty] {
  border-style: dashed;
  color: var(--site-accent);
  font-family: inherit;
  font-weight: 600;
}

.passage[data-error] {
  border-color: var(--site-danger);
}

.passage mark,
.sectionText [aria-selected='true'],
.sectionText ::selection {
  background: var(--site-highlight-fill);
  color: var(--site-primary-text);
}

.sectionText {
  height: 52vh;
  padding: var(--mantine-spacing-md) var(--mantine-spacing-xl);
  overflow-y: auto;
  border: 1px solid var(--site-input-border);
  border-radius: var(--mantine-radius-md);
  background: var(--site-page-fill);
  font-family: var(--site-book-font);
  font-size: var(--mantine-font-size-lg);
  line-height: 1.7;
}

.sectionText:focus-visible {
  outline: 2px solid var(--site-accent);
}

.sectionText > div {
  margin-bottom: var(--mantine-spacing-sm);
}

.sectionText > [data-heading='true'] {
  font-family: var(--mantine-font-family-headings);
  font-weight: 600;
}

.sectionText [role='option'] {
  scroll-margin-block: 15vh;
}

.sectionText [aria-selected='false']:hover {
  background: var(--site-control-fill);
}

.pickerFooter {
  min-height: 3lh;
}

.suggestions {
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-md) 0;
  border: 1px dashed var(--site-accent);
  border-radius: var(--mantine-radius-lg);
  background: var(--site-accent-tint);
}

.suggestions ul {
  margin: 0;
  padding: 0;
}

.suggestion {
  padding-block: var(--mantine-spacing-xs);
}

.suggestion + .suggestion {
  border-top: 1px solid var(--site-card-border);
}

.suggestion > div {
  flex: 1;
  min-width: 0;
}
