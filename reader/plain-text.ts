/** Replaces each run of white space, such as the indentation of a book's source, with one space. */
export function collapseWhiteSpace(text: string): string {
  return text.replace(/\s+/g, ' ');
}

/** Separates the non-empty `paragraphs` with blank lines. */
export function joinParagraphs(paragraphs: readonly string[]): string {
  return paragraphs
    .map((paragraph) => collapseWhiteSpace(paragraph).trim())
    .filter(Boolean)
    .join('\n\n');
}

/** Returns the whole words within `maxLength` characters before `offset`, after an ellipsis if there are more. */
export function getTextBefore(text: string, offset: number, maxLength: number): string {
  const excerpt = collapseWhiteSpace(text.substring(offset - maxLength, offset));
  return offset > maxLength ? excerpt.replace(/^(\S* )?/, '…') : excerpt.trimStart();
}

/** Returns the whole words within `maxLength` characters from `offset`, and an ellipsis if there are more. */
export function getTextAfter(text: string, offset: number, maxLength: number): string {
  const excerpt = collapseWhiteSpace(text.substring(offset, offset + maxLength));
  return offset + maxLength < text.length ? excerpt.replace(/( \S*)?$/, '…') : excerpt.trimEnd();
}
