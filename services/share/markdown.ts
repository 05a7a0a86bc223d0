/** Escapes one line so that CommonMark, and the dialects of note-taking apps, show it as typed. */
export function escapeMarkdown(line: string): string {
  return line
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/[\\`*_[\]<>&#|~$=]/g, '\\$&')
    .replace(/^[-+]/, '\\$&')
    .replace(/^(\d+)([.)])/, '$1\\$2');
}

/** Turns each line of `text` into a paragraph. Every line of the result starts with `linePrefix`. */
export function formatParagraphs(text: string, linePrefix = ''): string {
  const lines = text.split(/[\r\n]+/).map(escapeMarkdown);
  return lines
    .filter(Boolean)
    .map((line) => linePrefix + line)
    .join(`\n${linePrefix.trim()}\n`);
}
