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
